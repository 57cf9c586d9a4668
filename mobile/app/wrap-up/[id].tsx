export { WrapUpScreen as default } from '@/today/WrapUpScreen';
