export { OrderDetailsScreen as default } from '@/components/operator/OrderDetailsScreen';
