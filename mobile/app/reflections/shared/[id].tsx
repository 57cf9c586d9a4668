export { SharedReflectionsScreen as default } from '@/reflections/SharedReflectionsScreen';
