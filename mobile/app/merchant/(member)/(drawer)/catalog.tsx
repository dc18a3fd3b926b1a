export { CatalogEditorScreen as default } from '@/components/catalog-editor/CatalogEditorScreen';
