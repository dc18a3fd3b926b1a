export { NewAddressScreen as default } from '@/components/addresses/AddressEditorScreen';
