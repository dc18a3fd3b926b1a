import type { checkout as en } from '../en/checkout';

export const checkout: typeof en = {};
