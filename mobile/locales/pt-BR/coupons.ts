import type { coupons as en } from '../en/coupons';

export const coupons: typeof en = {};
