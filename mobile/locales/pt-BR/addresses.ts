import type { addresses as en } from '../en/addresses';

export const addresses: typeof en = {};
