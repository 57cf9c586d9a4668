export { DeletionScreen as default } from '@/settings/DeletionScreen';
