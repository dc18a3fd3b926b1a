export { DrawerProfileScreen as default } from '@/components/profile/ProfileScreen';
