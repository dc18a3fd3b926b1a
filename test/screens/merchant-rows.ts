import { DAY_MS } from '@freguesia/core/durations';
import { chooseFile, clickControl, fillField, type ScreenRow, scrollDown, selectTab } from './screen-row';

const IMPORT_FILE = 'Nome;Preço\nMargherita;45,00\nPortuguesa;48,00\nÁgua com gás;';

function formatPastDate(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);
}

const SALES_QUERY = `?from=${formatPastDate(7)}&to=${formatPastDate(0)}`;

export const COUNTER_ROWS: ScreenRow[] = [
  {
    name: 'merchant-orders',
    route: '/merchant/orders',
    device: 'busyOwner',
    hasQueryStates: true,
    hasCachedState: true,
    hasLargeText: true,
    views: {
      reject: [clickControl((texts) => texts.counter.rejected.action)],
      pause: [clickControl((texts) => texts.businessEditor.status.switch, 'switch')],
      scheduled: [selectTab((texts) => texts.counter.lists.scheduled)],
      finished: [selectTab((texts) => texts.counter.lists.finished)],
    },
  },
  { name: 'merchant-orders-empty', route: '/merchant/orders', device: 'newOwner' },
  {
    name: 'merchant-order',
    route: '/merchant/order/[id]',
    device: 'busyOwner',
    getParameter: ({ orders }) => orders.waiting.id,
    hasQueryStates: true,
    views: { 'missing-item': [clickControl((texts) => texts.counter.missing.action)] },
  },
];

export const EDITOR_ROWS: ScreenRow[] = [
  {
    name: 'merchant-setup',
    route: '/merchant/setup',
    device: 'newCustomer',
    views: {
      location: [
        fillField((texts) => texts.businessEditor.identity.name, 'Farmácia do Beco'),
        clickControl((texts) => texts.common.categories.pharmacy),
        clickControl((texts) => texts.common.continue),
      ],
    },
  },
  {
    name: 'merchant-business',
    route: '/merchant/business',
    device: 'owner',
    hasQueryStates: true,
    views: {
      scrolled: [scrollDown],
      hours: [clickControl((texts) => texts.businessEditor.hours.weekdays[1])],
      delivery: [scrollDown],
    },
  },
  { name: 'merchant-catalog', route: '/merchant/catalog', device: 'owner', hasQueryStates: true },
  { name: 'merchant-catalog-stock', route: '/merchant/catalog', device: 'grocer' },
  { name: 'merchant-catalog-empty', route: '/merchant/catalog', device: 'newOwner' },
  {
    name: 'merchant-item',
    route: '/merchant/item/[id]',
    device: 'owner',
    getParameter: ({ pizzeria }) => pizzeria.items[1].id,
    hasQueryStates: true,
    views: { scrolled: [scrollDown], options: [clickControl((texts) => texts.catalogEditor.groups.add)] },
  },
  { name: 'merchant-item-new', route: '/merchant/item/[id]', device: 'newOwner', getParameter: () => 'new' },
  { name: 'merchant-sections', route: '/merchant/sections', device: 'owner', hasQueryStates: true },
  { name: 'merchant-sections-empty', route: '/merchant/sections', device: 'newOwner' },
  {
    name: 'merchant-import',
    route: '/merchant/import',
    device: 'owner',
    views: { preview: [chooseFile((texts) => texts.catalogImport.chooseFile, IMPORT_FILE)] },
  },
];

export const MANAGEMENT_ROWS: ScreenRow[] = [
  { name: 'merchant-reviews', route: '/merchant/reviews', device: 'owner', hasQueryStates: true },
  { name: 'merchant-reviews-empty', route: '/merchant/reviews', device: 'newOwner' },
  {
    name: 'merchant-payouts',
    route: '/merchant/payouts',
    device: 'owner',
    hasQueryStates: true,
    hasLargeText: true,
    views: {
      scrolled: [scrollDown],
      statement: [selectTab((texts) => texts.payouts.tabs.statement)],
      transfers: [selectTab((texts) => texts.payouts.tabs.transfers)],
    },
  },
  {
    name: 'merchant-payouts-empty',
    route: '/merchant/payouts',
    device: 'newOwner',
    views: { key: [clickControl((texts) => texts.payouts.key.add)] },
  },
  {
    name: 'merchant-sales',
    route: '/merchant/sales',
    device: 'owner',
    query: SALES_QUERY,
    hasQueryStates: true,
  },
  { name: 'merchant-sales-empty', route: '/merchant/sales', device: 'newOwner', query: SALES_QUERY },
  {
    name: 'merchant-coupons',
    route: '/merchant/coupons',
    device: 'owner',
    hasQueryStates: true,
    views: { form: [clickControl((texts) => texts.coupons.create)] },
  },
  { name: 'merchant-coupons-empty', route: '/merchant/coupons', device: 'newOwner' },
  {
    name: 'merchant-staff',
    route: '/merchant/staff',
    device: 'owner',
    hasQueryStates: true,
    views: { invite: [clickControl((texts) => texts.staff.invite)] },
  },
  { name: 'merchant-staff-empty', route: '/merchant/staff', device: 'newOwner' },
  { name: 'merchant-profile', route: '/merchant/profile', device: 'newOwner' },
];
