import { createReadStream } from 'node:fs';
import { parse } from 'csv-parse';
import { type Command, CommandError } from '../cli/command';
import type { Database } from '../database/connection';
import { CNEFE_COLUMNS, type CnefeRow, convertCnefeRow, findInvalidColumn } from './cnefe-row';
import { saveStreetAddresses, type StreetAddress, type StreetCounts } from './save-street-addresses';

const PROGRESS_ROW_INTERVAL = 100_000;
const MAX_REPORTED_ROWS = 10;
const MAX_RECORD_LENGTH = 10_000;
const REPLACEMENT_CHARACTER = '\ufffd';

interface RowCounts {
  rowCount: number;
  unnamedCount: number;
  invalidCount: number;
}

async function* readRecords(filePath: string): AsyncGenerator<string[]> {
  const file = createReadStream(filePath);
  // IBGE does not quote fields, and a stray quote in a shop's name would swallow the rows after it.
  const parser = parse({
    delimiter: ';',
    quote: false,
    bom: true,
    relaxColumnCount: true,
    skipEmptyLines: true,
    maxRecordSize: MAX_RECORD_LENGTH,
  });
  try {
    yield* file.on('error', (error) => parser.destroy(error)).pipe(parser);
  } catch (error) {
    throw new CommandError(`Cannot read ${filePath} as CSV. ${String(error)}`);
  } finally {
    file.destroy();
  }
}

function createRowReader(header: string[]): (record: string[]) => CnefeRow {
  const missingColumns = CNEFE_COLUMNS.filter((column) => !header.includes(column));
  if (missingColumns.length > 0)
    throw new CommandError(
      `The header lacks ${missingColumns.join(', ')}. Expected an unzipped CNEFE CSV file: unquoted, separated by ";".`,
    );
  const columnIndexes = CNEFE_COLUMNS.map((column) => [column, header.indexOf(column)] as const);
  return (record) =>
    Object.fromEntries(
      columnIndexes.map(([column, index]) => [column, record[index]?.trim() ?? '']),
    ) as CnefeRow;
}

/** Skipping such rows would silently leave out every name that has an accent. */
function requireUtf8(row: CnefeRow, rowNumber: number): void {
  const column = CNEFE_COLUMNS.find((name) => row[name].includes(REPLACEMENT_CHARACTER));
  if (!column) return;
  throw new CommandError(
    `Row ${rowNumber} is not valid UTF-8: ${column} reads ${JSON.stringify(row[column])}. Nothing was imported. ` +
      'Convert a Windows-1252 file with: iconv -f WINDOWS-1252 -t UTF-8 FILE > converted.csv',
  );
}

/** Imports a CNEFE file, all or nothing. `report` receives progress and the first invalid rows. */
export async function importStreets(
  db: Database,
  filePath: string,
  report: (message: string) => void,
): Promise<RowCounts & StreetCounts> {
  const counts: RowCounts = { rowCount: 0, unnamedCount: 0, invalidCount: 0 };

  async function* readAddresses(): AsyncGenerator<StreetAddress> {
    let readRow: ((record: string[]) => CnefeRow) | undefined;
    for await (const record of readRecords(filePath)) {
      if (!readRow) {
        readRow = createRowReader(record);
        continue;
      }
      counts.rowCount += 1;
      if (counts.rowCount % PROGRESS_ROW_INTERVAL === 0) report(`Read ${counts.rowCount} rows`);

      const row = readRow(record);
      requireUtf8(row, counts.rowCount + 1);
      const invalidColumn = findInvalidColumn(row);
      if (invalidColumn) {
        counts.invalidCount += 1;
        if (counts.invalidCount <= MAX_REPORTED_ROWS)
          report(
            `Skipped row ${counts.rowCount + 1}: invalid ${invalidColumn} ${JSON.stringify(row[invalidColumn])}`,
          );
        continue;
      }
      const address = convertCnefeRow(row);
      if (address) yield address;
      else counts.unnamedCount += 1;
    }
    report(`Read ${counts.rowCount} rows; saving`);
  }

  const streetCounts = await saveStreetAddresses(db, readAddresses());
  if (streetCounts.streetCount === 0) throw new CommandError(`${filePath} has no row with a named street.`);
  return { ...counts, ...streetCounts };
}

export const importStreetsCommand: Command = {
  name: 'import-streets',
  parameterNames: ['FILE'],
  summary: "Import streets from IBGE's CNEFE address file; safe to repeat",
  async run(db, [filePath = '']) {
    const result = await importStreets(db, filePath, console.log);
    console.log(
      `Imported ${result.streetCount} streets with ${result.numberCount} numbers in ${result.cityCount} cities. ` +
        `Skipped ${result.unnamedCount} rows with no street name and ${result.invalidCount} invalid rows.`,
    );
    return 0;
  },
};
