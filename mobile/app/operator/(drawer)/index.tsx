export { OverviewScreen as default } from '@/components/operator/OverviewScreen';
