export { SalesOrdersScreen as default } from '@/components/payouts/SalesOrdersScreen';
