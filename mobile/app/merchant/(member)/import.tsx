export { CatalogImportScreen as default } from '@/components/catalog-import/CatalogImportScreen';
