export { PayoutsScreen as default } from '@/components/payouts/PayoutsScreen';
