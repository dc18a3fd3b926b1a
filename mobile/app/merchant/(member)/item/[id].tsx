export { ItemEditorScreen as default } from '@/components/catalog-editor/ItemEditorScreen';
