import type { favorites as en } from '../en/favorites';

export const favorites: typeof en = {};
