export { InvitationScreen as default } from '@/practices/InvitationScreen';
