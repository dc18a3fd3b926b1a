export { AddressListScreen as default } from '@/components/addresses/AddressListScreen';
