import { type Unzipped, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { IMPORT_LIMITS } from '@freguesia/core/catalog-import';
import { FileProblemError } from './problems';
import { type Cell, normalizeCellText, countFilledCells, MAX_COLUMN_COUNT, type TableRow } from './table';
import { applyDigitMask, type DigitMask, readDigitMasks } from './xlsx-digit-masks';

export interface Sheet {
  name: string;
  rows: TableRow[];
}

/** The workbook reader has no size limit. fflate cuts each entry to its declared size, so its output is bounded. */
function unpackWithinSizeLimit(bytes: Buffer): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpackedBytes += originalSize;
      if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) throw new FileProblemError('too_large');
      return /\.(xml|rels)$/.test(name);
    },
  });
}

function convertCell(value: unknown, mask: DigitMask | undefined): Cell {
  if (typeof value === 'number')
    return mask && Number.isSafeInteger(value) && value >= 0
      ? normalizeCellText(applyDigitMask(mask, value))
      : value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return normalizeCellText(String(value ?? ''));
}

/** Returns the sheets that are not empty. */
export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    const entries = unpackWithinSizeLimit(bytes);
    const sheets = await readWorkbook(Buffer.from(zipSync(entries, { level: 0 }).buffer));
    const masks = readDigitMasks(entries);
    return sheets
      .map(({ sheet, data }) => ({
        name: sheet,
        rows: data
          .map((values, index) => ({
            number: index + 1,
            cells: values
              .slice(0, MAX_COLUMN_COUNT)
              .map((value, column) => convertCell(value, masks.get(sheet)?.get(index)?.[column])),
          }))
          .filter((row) => countFilledCells(row) > 0),
      }))
      .filter((sheet) => sheet.rows.length > 0);
  } catch (error) {
    throw error instanceof FileProblemError ? error : new FileProblemError('unreadable_file');
  }
}
