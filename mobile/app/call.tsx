export { CallScreen as default } from '@/call/room/CallScreen';
