export { PackagesScreen as default } from '@/payments/PackagesScreen';
