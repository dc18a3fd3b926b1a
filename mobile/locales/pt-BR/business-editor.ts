import type { businessEditor as en } from '../en/business-editor';

export const businessEditor: typeof en = {};
