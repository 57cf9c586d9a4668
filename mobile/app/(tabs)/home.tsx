export { HomeScreen as default } from '@/today/HomeScreen';
