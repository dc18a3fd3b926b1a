import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { parseCatalogFile } from '@freguesia/server/catalog-import/parse-file';
import { createCsvResponse, formatCsvRows } from '@freguesia/server/spreadsheets/write-csv';

const CLEAN_CSV = 'Nome;Preço\nPão;4,20\nCesta;R$ 1.234,56\n';
const CLEAN_ROWS = [
  { name: 'Pão', priceCents: 420 },
  { name: 'Cesta', priceCents: 123456 },
];

function parseFile(content, options = {}) {
  return parseCatalogFile(Buffer.from(content), options);
}

test.each([
  ['UTF-8', CLEAN_CSV],
  ['UTF-8 with a byte order mark', `\ufeff${CLEAN_CSV}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
  ['Windows-1252', Buffer.from(CLEAN_CSV, 'latin1')],
  ['tabs', CLEAN_CSV.replaceAll(';', '\t')],
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['commas and decimal points', 'name,price\nPão,4.20\nCesta,"1,234.56"'],
  ['scientific notation', 'Nome;Preço\nPão;4,20E+00\nCesta;1.23456E+03'],
  ['a title above the header', `Tabela de preços, janeiro\n\n${CLEAN_CSV}`],
  ['blank rows', CLEAN_CSV.replaceAll('\n', '\n;\n\n')],
  ['a repeated header and a total row', 'Nome;Preço\nPão;4,20\nNome;Preço\nCesta;1234,56\nTotal;1238,76'],
  ['a cost column', 'PRODUTO;Preço de custo;Preço de venda (R$)\nPão;2,00;4,20\nCesta;900;1234,56'],
  ['a description and no name', 'Descrição;Valor\nPão;4,20\nCesta;1234,56'],
  ['line numbers under "Item"', 'Item;Descrição;Valor\n1;Pão;4,20\n2;Cesta;1234,56'],
])('reads a CSV with %s', async (_variant, content) => {
  expect(await parseFile(content)).toMatchObject({ rows: CLEAN_ROWS, problems: [] });
});

test('reads numeric XLSX cells without float error', async () => {
  const workbook = await writeWorkbook([
    ['Cardápio'],
    [],
    ['Nome', 'Preço'],
    ['Pão', 4.2],
    ['Cesta', 1234.56],
  ]).toBuffer();
  expect(await parseFile(workbook)).toMatchObject({ rows: CLEAN_ROWS, problems: [] });
});

test.each([
  ['00000', 123, '00123'],
  ['00000', 1234567, '1234567'],
  ['0000000000000', 12345678905, '0012345678905'],
  ['000\\-00', 1234, '012-34'],
  ['"SKU"0000', 7, 'SKU0007'],
  ['0', 7, '7'],
])('reads an XLSX code with the number format %s and the value %i as %s', async (format, value, code) => {
  const workbook = await writeWorkbook([
    { sheet: 'Capa', data: [['Cardápio']] },
    {
      sheet: 'Pães & bolos',
      data: [['Nome', 'Código', 'Preço'], [], ['Pão', { value, format }, 4], ['Sal', 9, 2]],
    },
  ]).toBuffer();
  expect((await parseFile(workbook)).rows).toMatchObject([{ code, priceCents: 400 }, { code: '9' }]);
});

test('a section named only on its first row applies to the rows below', async () => {
  const { rows } = await parseFile('Seção;Nome;Preço\nPadaria;Pão;1\n;Bolo;2\nBebidas;;\n;Suco;3');
  expect(rows.map((row) => row.sectionName)).toEqual(['Padaria', 'Padaria', 'Bebidas']);
});

test('reads a padded code, a grouped stock count and availability', async () => {
  const { rows } = await parseFile('Cód.;Nome;Preço;Estoque;Ativo\n007;Pão;4,20;1.200;Não');
  expect(rows).toMatchObject([{ code: '007', stock: 1200, available: false }]);
});

test.each([
  ['blank', 4, `${CLEAN_CSV}Sal;`],
  ['blank', 5, 'Nome;Preço\r\n\r\n"Pão\r\nfrancês";1\r\n;\r\nSal;'],
  ['ambiguous_number', 2, 'Nome;Preço\nCesta;1.234'],
  ['invalid', 2, 'Nome;Preço\nCesta;-5,00'],
  ['extra_cells', 2, 'Nome,Preço\nPão,4,20'],
  ['extra_cells', 2, 'Nome,Preço,Estoque\nPão,4,20,'],
  ['rounded_code', 2, 'EAN;Nome;Preço\n7,89123E+12;Pão;1'],
  ['rounded_number', 2, 'Nome;Preço\nCesta;1.23E+03'],
  ['rounded_number', 2, 'Nome;Preço;Estoque\nPão;1;1,2E+03'],
  ['too_long', 2, `Nome;Preço\n${'a'.repeat(121)};1`],
  ['missing_column', 1, 'Nome;Preço P;Preço G\nPizza;30;50'],
  ['missing_column', 1, 'Nome;Custo\nPizza;30'],
  ['unclosed_quote', 2, 'Nome;Preço\n"Pão;1\nSal;2'],
  ['no_rows', 1, ''],
])('reports %s on row %i (case %#)', async (code, row, content) => {
  expect((await parseFile(content)).problems).toMatchObject([{ code, row }]);
});

test.each([
  [',', 125000],
  ['.', 125],
])('with decimal separator "%s", 1.250 is %i centavos', async (decimalSeparator, priceCents) => {
  expect((await parseFile('Nome;Preço\nCesta;1.250', { decimalSeparator })).rows).toMatchObject([
    { priceCents },
  ]);
});

test('a mapping reads a file that has no header', async () => {
  const { rows } = await parseFile('4,20;Pão\n1234,56;Cesta', { mapping: { name: 1, price: 0 } });
  expect(rows).toMatchObject(CLEAN_ROWS);
});

test('a name beside a price needs no header', async () => {
  const { rows, problems } = await parseFile(Buffer.from('Pão;4,20\nCesta;R$ 1.234,56\nSal;', 'latin1'));
  expect(rows).toMatchObject(CLEAN_ROWS);
  expect(problems).toMatchObject([{ row: 3, code: 'blank' }]);
});

test('whole numbers with no header are not taken for prices', async () => {
  expect((await parseFile('Pão;30\nCesta;2')).problems).toMatchObject([{ code: 'missing_column' }]);
});

test('asks which sheet to read when several hold items', async () => {
  const data = [
    ['Nome', 'Preço'],
    ['Pão', 1],
  ];
  const workbook = await writeWorkbook([
    { sheet: 'A', data },
    { sheet: 'B', data },
  ]).toBuffer();
  expect(await parseFile(workbook)).toMatchObject({
    problems: [{ code: 'multiple_sheets' }],
    sheetNames: ['A', 'B'],
  });
});

test('blank rows do not count towards the row limit', async () => {
  expect((await parseFile(`Nome;Preço\n${'Pão;1\n;\n'.repeat(20_000)}`)).rows).toHaveLength(20_000);
});

test('refuses 20,001 rows', async () => {
  expect(await parseFile(`Nome;Preço\n${'Pão;1\n'.repeat(20_001)}`)).toMatchObject({
    rows: [],
    problems: [{ code: 'too_many_rows' }],
  });
});

test('refuses an archive that declares more than 100 MB unpacked', async () => {
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(200_000) }, { level: 0 }));
  const unpackedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(101 * 1024 * 1024, unpackedSizeOffset);
  expect((await parseFile(archive)).problems).toMatchObject([{ code: 'too_large' }]);
});

test.each([
  ['89504e470d0a1a0a0000000d494844520000000100000001', 'unreadable_file'],
  ['504b0304ffff', 'unreadable_file'],
  ['d0cf11e0a1b11ae1', 'legacy_format'],
])('refuses the bytes %s as %s', async (hex, code) => {
  expect((await parseFile(Buffer.from(hex, 'hex'))).problems).toMatchObject([{ code }]);
});

test('any name and price survive writing and reading a CSV', async () => {
  const nameArbitrary = fc
    .string({ unit: fc.constantFrom(...'aãZ9 ;,"\'=+-@\t\n|'), minLength: 1 })
    .filter((name) => name === name.trim());
  const rowsArbitrary = fc.array(
    fc.record({ name: nameArbitrary, priceCents: fc.integer({ min: 1, max: 10_000_000 }) }),
    { minLength: 1 },
  );
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, async (rows) => {
      const csv = createCsvResponse(
        'a.csv',
        formatCsvRows([['Nome', 'Preço'], ...rows.map((row) => [row.name, { cents: row.priceCents }])]),
      );
      expect(await parseFile(await csv.arrayBuffer())).toMatchObject({ rows, problems: [] });
    }),
  );
});
