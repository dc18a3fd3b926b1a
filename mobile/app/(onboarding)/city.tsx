export { CityScreen as default } from '@/components/city/CityScreen';
