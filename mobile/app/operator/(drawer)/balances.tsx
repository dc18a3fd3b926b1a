export { MerchantBalancesScreen as default } from '@/components/operator/MerchantBalancesScreen';
