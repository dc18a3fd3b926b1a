import type { catalogImport as en } from '../en/catalog-import';

export const catalogImport: typeof en = {};
