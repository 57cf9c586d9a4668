export { AssignmentsScreen as default } from '@/assignments/list/AssignmentsScreen';
