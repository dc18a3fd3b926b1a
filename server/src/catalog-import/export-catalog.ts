import writeWorkbook, { type Cell } from 'write-excel-file/node';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { Language } from '@freguesia/core/languages';
import type { SessionUser } from '../accounts/sessions';
import { requirePermission } from '../businesses/access';
import type { AppContext } from '../context';
import { enforceRateLimit } from '../http/rate-limit';
import {
  createCsvResponse,
  createDownloadResponse,
  formatCsvRows,
  type OutputCell,
} from '../spreadsheets/write-csv';
import { loadStoredItems } from './stored-items';

const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const EXPORT_RATE_LIMIT = { name: 'catalog-export', maxCount: 10, windowMs: MINUTE_MS };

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

function convertToXlsxCell(cell: OutputCell): Cell {
  return cell !== null && typeof cell === 'object'
    ? { value: cell.cents / 100, type: Number, format: '#,##0.00' }
    : cell;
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
  if (format === 'csv') return createCsvResponse('catalog.csv', formatCsvRows(rows));

  const columns = [16, 40, 50, 20, 12, 10, 12].map((width) => ({ width }));
  const workbook = await writeWorkbook(
    rows.map((row) => row.map(convertToXlsxCell)),
    { columns, stickyRowsCount: 1 },
  ).toBuffer();
  return createDownloadResponse('catalog.xlsx', XLSX_MEDIA_TYPE, workbook);
}
