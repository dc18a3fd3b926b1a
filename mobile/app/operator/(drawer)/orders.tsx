export { OrderSearchScreen as default } from '@/components/operator/OrderSearchScreen';
