import { ACCOUNT_ROWS, BROWSING_ROWS, ENTRY_ROWS, ORDERING_ROWS } from './customer-rows';
import { COUNTER_ROWS, EDITOR_ROWS, MANAGEMENT_ROWS } from './merchant-rows';
import { OPERATOR_ROWS } from './operator-rows';
import { clickControl, type ScreenRow, scrollDown } from './screen-row';

const SCROLLED_VIEW = { scrolled: [scrollDown] };

const LONG_NAME_ROWS: ScreenRow[] = [
  { name: 'long-home', route: '/', device: 'longNameCustomer' },
  {
    name: 'long-business',
    route: '/business/[id]',
    device: 'longNameCustomer',
    getParameter: ({ longNames }) => longNames.business.id,
    views: { ...SCROLLED_VIEW, item: [clickControl('Combo')] },
  },
  { name: 'long-favorites', route: '/favorites', device: 'longNameCustomer' },
  { name: 'long-cart', route: '/cart', device: 'longNameCustomer', views: SCROLLED_VIEW },
  { name: 'long-checkout', route: '/checkout', device: 'longNameCustomer' },
  { name: 'long-orders', route: '/orders', device: 'longNameCustomer' },
  {
    name: 'long-order',
    route: '/order/[id]',
    device: 'longNameCustomer',
    getParameter: ({ longNames }) => longNames.order.id,
    views: SCROLLED_VIEW,
  },
  { name: 'long-addresses', route: '/addresses', device: 'longNameCustomer' },
  { name: 'long-profile', route: '/profile', device: 'longNameCustomer' },
  { name: 'long-merchant-orders', route: '/merchant/orders', device: 'longNameOwner', views: SCROLLED_VIEW },
  { name: 'long-merchant-catalog', route: '/merchant/catalog', device: 'longNameOwner' },
  { name: 'long-merchant-coupons', route: '/merchant/coupons', device: 'longNameOwner' },
  { name: 'long-merchant-payouts', route: '/merchant/payouts', device: 'longNameOwner' },
  { name: 'long-merchant-staff', route: '/merchant/staff', device: 'longNameOwner' },
  { name: 'long-operator-today', route: '/operator', device: 'longNameOperator' },
  { name: 'long-operator-orders', route: '/operator/orders', device: 'longNameOperator' },
  { name: 'long-operator-accounts', route: '/operator/accounts', device: 'longNameOperator' },
];

export const SCREEN_ROWS = [
  ...ENTRY_ROWS,
  ...BROWSING_ROWS,
  ...ORDERING_ROWS,
  ...ACCOUNT_ROWS,
  ...COUNTER_ROWS,
  ...EDITOR_ROWS,
  ...MANAGEMENT_ROWS,
  ...OPERATOR_ROWS,
  ...LONG_NAME_ROWS,
];
