export { AddChildScreen as default } from '@/guardians/AddChildScreen';
