// The entry point of the child process that export-catalog.ts starts.
import writeWorkbook, { type Cell } from 'write-excel-file/node';
import type { OutputCell } from '../spreadsheets/write-csv';

const COLUMNS = [16, 40, 50, 20, 12, 10, 12].map((width) => ({ width }));

function convertToXlsxCell(cell: OutputCell): Cell {
  return cell !== null && typeof cell === 'object'
    ? { value: cell.cents / 100, type: Number, format: '#,##0.00' }
    : cell;
}

process.on('message', async (rows: OutputCell[][]) => {
  const cells = rows.map((row) => row.map(convertToXlsxCell));
  process.send?.(await writeWorkbook(cells, { columns: COLUMNS, stickyRowsCount: 1 }).toBuffer());
});
