import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { Language } from '@freguesia/core/languages';
import type { SessionUser } from '../accounts/sessions';
import { requirePermission } from '../businesses/access';
import type { AppContext } from '../context';
import { ApiError } from '../http/errors';
import { enforceRateLimit } from '../http/rate-limit';
import {
  createCsvResponse,
  createDownloadResponse,
  formatCsvRows,
  type OutputCell,
} from '../spreadsheets/write-csv';
import { runChildProcess } from './run-child-process';
import { loadStoredItems } from './stored-items';

const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const EXPORT_RATE_LIMIT = { name: 'catalog-export', maxCount: 10, windowMs: MINUTE_MS };
const CSV_PAGE_SIZE = 1000;

const TEXTS: Record<Language, { header: string[]; yes: string; no: string }> = {
  'pt-BR': {
    header: ['Código', 'Nome', 'Descrição', 'Seção', 'Preço', 'Estoque', 'Disponível'],
    yes: 'Sim',
    no: 'Não',
  },
  en: {
    header: ['Code', 'Name', 'Description', 'Section', 'Price', 'Stock', 'Available'],
    yes: 'Yes',
    no: 'No',
  },
};

/** Formats a page at a time, which lets other requests run during a large export. */
async function formatCsvPages(rows: OutputCell[][]): Promise<string> {
  let content = '';
  for (let startIndex = 0; startIndex < rows.length; startIndex += CSV_PAGE_SIZE) {
    await setImmediate();
    content += formatCsvRows(rows.slice(startIndex, startIndex + CSV_PAGE_SIZE));
  }
  return content;
}

export async function exportCatalog(
  context: AppContext,
  user: SessionUser,
  businessId: string,
  format: 'csv' | 'xlsx',
): Promise<Response> {
  await requirePermission(context.db, user.id, businessId, 'edit_catalog');
  await enforceRateLimit(context, EXPORT_RATE_LIMIT, user.id);
  const { header, yes, no } = TEXTS[user.language];
  const items = await loadStoredItems(context.db, businessId);
  const rows: OutputCell[][] = [
    header,
    ...items.map((item) => [
      item.code,
      item.name,
      item.description,
      item.sectionName,
      { cents: item.priceCents },
      item.stock,
      item.available ? yes : no,
    ]),
  ];
  if (format === 'csv') return createCsvResponse('catalog.csv', await formatCsvPages(rows));

  const workbook = await runChildProcess<Buffer>(context, 'catalog-import/xlsx-writer-process.ts', rows);
  if (!workbook) throw new ApiError('limit_reached', 'The catalog is too large for format xlsx; use csv');
  return createDownloadResponse('catalog.xlsx', XLSX_MEDIA_TYPE, workbook);
}
