export { SetupScreen as default } from '@/components/business-editor/SetupScreen';
