export { BatchScreen as default } from '@/components/operator/BatchScreen';
