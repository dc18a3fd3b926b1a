export { ActionLogScreen as default } from '@/components/operator/ActionLogScreen';
