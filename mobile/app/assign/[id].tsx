export { AssignScreen as default } from '@/assignments/assign/AssignScreen';
