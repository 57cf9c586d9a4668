export { SessionDetailScreen as default } from '@/today/SessionDetailScreen';
