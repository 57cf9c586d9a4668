export { FormsScreen as default } from '@/forms/FormsScreen';
