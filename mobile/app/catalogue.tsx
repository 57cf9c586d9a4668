export { CatalogueScreen as default } from '@/dev/CatalogueScreen';
