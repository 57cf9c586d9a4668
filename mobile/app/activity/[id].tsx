export { ActivityScreen as default } from '@/assignments/activity/ActivityScreen';
