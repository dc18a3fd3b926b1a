import type { counter as en } from '../en/counter';

export const counter: typeof en = {};
