export { ClientProfileScreen as default } from '@/assignments/progress/ClientProfileScreen';
