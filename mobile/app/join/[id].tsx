export { JoinScreen as default } from '@/call/check/JoinScreen';
