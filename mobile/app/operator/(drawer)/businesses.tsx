export { BusinessesScreen as default } from '@/components/operator/BusinessesScreen';
