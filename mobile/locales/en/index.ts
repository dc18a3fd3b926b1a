import { addresses } from './addresses';
import { auth } from './auth';
import { business } from './business';
import { businessEditor } from './business-editor';
import { cart } from './cart';
import { catalogEditor } from './catalog-editor';
import { catalogImport } from './catalog-import';
import { checkout } from './checkout';
import { city } from './city';
import { common } from './common';
import { counter } from './counter';
import { coupons } from './coupons';
import { errors } from './errors';
import { favorites } from './favorites';
import { home } from './home';
import { legal } from './legal';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { operator } from './operator';
import { orders } from './orders';
import { payouts } from './payouts';
import { problems } from './problems';
import { photos } from './photos';
import { profile } from './profile';
import { reviews } from './reviews';
import { staff } from './staff';
import { validation } from './validation';

export const en = {
  addresses,
  auth,
  business,
  businessEditor,
  cart,
  catalogEditor,
  catalogImport,
  checkout,
  city,
  common,
  counter,
  coupons,
  errors,
  favorites,
  home,
  legal,
  navigation,
  notifications,
  operator,
  orders,
  payouts,
  problems,
  photos,
  profile,
  reviews,
  staff,
  validation,
};
