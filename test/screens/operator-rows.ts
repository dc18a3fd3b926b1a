import { clickControl, type ScreenRow, scrollDown, searchFor } from './screen-row';

const NO_RESULTS_VIEW = { empty: [searchFor('xyzw')] };

export const OPERATOR_ROWS: ScreenRow[] = [
  { name: 'operator-today', route: '/operator', device: 'operator', hasQueryStates: true },
  { name: 'operator-today-empty', route: '/operator', device: 'newOperator' },
  {
    name: 'operator-orders',
    route: '/operator/orders',
    device: 'operator',
    hasQueryStates: true,
    views: NO_RESULTS_VIEW,
  },
  {
    name: 'operator-order',
    route: '/operator/order/[id]',
    device: 'operator',
    getParameter: ({ orders }) => orders.completed.id,
    hasQueryStates: true,
    views: {
      refund: [clickControl((texts) => texts.operator.actions.refund_order.label)],
      scrolled: [scrollDown],
    },
  },
  {
    name: 'operator-businesses',
    route: '/operator/businesses',
    device: 'operator',
    hasQueryStates: true,
    views: NO_RESULTS_VIEW,
  },
  {
    name: 'operator-business',
    route: '/operator/business/[id]',
    device: 'operator',
    getParameter: ({ pizzeria }) => pizzeria.business.id,
    hasQueryStates: true,
  },
  {
    name: 'operator-accounts',
    route: '/operator/accounts',
    device: 'operator',
    hasQueryStates: true,
    views: NO_RESULTS_VIEW,
  },
  {
    name: 'operator-balances',
    route: '/operator/balances',
    device: 'operator',
    hasQueryStates: true,
    views: NO_RESULTS_VIEW,
  },
  { name: 'operator-batches', route: '/operator/batches', device: 'operator', hasQueryStates: true },
  { name: 'operator-batches-empty', route: '/operator/batches', device: 'newOperator' },
  {
    name: 'operator-batch',
    route: '/operator/batch/[id]',
    device: 'operator',
    getParameter: ({ batch }) => batch.id,
    hasQueryStates: true,
  },
  { name: 'operator-log', route: '/operator/log', device: 'operator', hasQueryStates: true },
  { name: 'operator-log-empty', route: '/operator/log', device: 'newOperator' },
  { name: 'operator-profile', route: '/operator/profile', device: 'operator' },
];
