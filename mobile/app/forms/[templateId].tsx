export { FormFillScreen as default } from '@/forms/FormFillScreen';
