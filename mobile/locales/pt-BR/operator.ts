import type { operator as en } from '../en/operator';

export const operator: typeof en = {};
