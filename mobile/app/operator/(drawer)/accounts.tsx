export { AccountsScreen as default } from '@/components/operator/AccountsScreen';
