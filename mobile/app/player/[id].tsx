export { PlayerScreen as default } from '@/assignments/player/PlayerScreen';
