export { BusinessEditorScreen as default } from '@/components/business-editor/BusinessEditorScreen';
