export { PayScreen as default } from '@/payments/PayScreen';
