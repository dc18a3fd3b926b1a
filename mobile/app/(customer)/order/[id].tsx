export { OrderScreen as default } from '@/components/tracking/OrderScreen';
