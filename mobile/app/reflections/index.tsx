export { JournalScreen as default } from '@/reflections/JournalScreen';
