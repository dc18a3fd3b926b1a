export const CATEGORIES = ['restaurant', 'market', 'pharmacy', 'shop', 'services', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];
