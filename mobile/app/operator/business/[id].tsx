export { BusinessDetailsScreen as default } from '@/components/operator/BusinessDetailsScreen';
