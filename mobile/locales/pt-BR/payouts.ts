import type { payouts as en } from '../en/payouts';

export const payouts: typeof en = {};
