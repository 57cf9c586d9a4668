export { ConversationsScreen as default } from '@/messages/ConversationsScreen';
