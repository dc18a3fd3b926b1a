export { IncomingOrdersScreen as default } from '@/components/counter/IncomingOrdersScreen';
