export { ChildrenScreen as default } from '@/guardians/ChildrenScreen';
