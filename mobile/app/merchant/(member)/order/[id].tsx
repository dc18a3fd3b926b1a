export { MerchantOrderScreen as default } from '@/components/counter/MerchantOrderScreen';
