import type { city as en } from '../en/city';

export const city: typeof en = {};
