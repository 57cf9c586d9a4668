export { ReflectionScreen as default } from '@/reflections/ReflectionScreen';
