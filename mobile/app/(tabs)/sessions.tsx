export { SessionsScreen as default } from '@/booking/SessionsScreen';
