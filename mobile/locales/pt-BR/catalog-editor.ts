import type { catalogEditor as en } from '../en/catalog-editor';

export const catalogEditor: typeof en = {};
