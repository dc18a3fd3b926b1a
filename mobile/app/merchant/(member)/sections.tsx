export { SectionsScreen as default } from '@/components/catalog-editor/SectionsScreen';
