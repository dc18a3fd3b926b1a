export { BatchesScreen as default } from '@/components/operator/BatchesScreen';
