import { strFromU8, type Unzipped } from 'fflate';
import { SaxesParser } from 'saxes';

/** A number format of two or more zeros and any literal text, such as `00000` or `000\-00`, split at each zero. */
export type DigitMask = string[];
/** Indexed by row, then by column, both from zero. */
export type SheetMasks = Map<number, DigitMask[]>;
type Attributes = Partial<Record<string, string>>;

const FORMAT_TOKEN_PATTERN = /"([^"]*)"|\\(.)|([- ])|./g;

function parseDigitMask(formatCode: string): DigitMask | undefined {
  const literals = [''];
  for (const [token, quoted, escaped, plain] of formatCode.matchAll(FORMAT_TOKEN_PATTERN)) {
    const literal = quoted ?? escaped ?? plain;
    if (token === '0') literals.push('');
    else if (literal === undefined) return undefined;
    else literals.push(`${literals.pop()}${literal}`);
  }
  return literals.length > 2 ? literals : undefined;
}

/** The text that a spreadsheet program shows, and writes to CSV, for the whole number `value`. */
export function applyDigitMask([prefix, ...suffixes]: DigitMask, value: number): string {
  const digits = String(value).padStart(suffixes.length, '0');
  const overflowCount = digits.length - suffixes.length;
  return (
    prefix + digits.replace(/\d/g, (digit, index: number) => digit + (suffixes[index - overflowCount] ?? ''))
  );
}

/** Calls `visit` for each element, in document order, with its name less any namespace prefix. */
function visitElements(
  xml: Uint8Array | undefined,
  visit: (name: string, attributes: Attributes) => void,
): void {
  if (!xml) return;
  const parser = new SaxesParser({ xmlns: false });
  // The workbook reader has accepted the file, so a lapse in well-formedness must not refuse it.
  parser.on('error', () => undefined);
  parser.on('opentag', ({ name, attributes }) => visit(name.replace(/^.*:/, ''), attributes));
  parser.write(strFromU8(xml)).close();
}

/** Indexed by a cell's style attribute. */
function readStyleMasks(entries: Unzipped): (DigitMask | undefined)[] {
  const masksByFormatId = new Map<string | undefined, DigitMask | undefined>();
  let styleMasks: (DigitMask | undefined)[] = [];
  visitElements(entries['xl/styles.xml'], (name, { numFmtId, formatCode = '' }) => {
    if (name === 'numFmt') masksByFormatId.set(numFmtId, parseDigitMask(formatCode));
    // The xf elements before cellXfs are named styles, which cells do not index.
    else if (name === 'cellXfs') styleMasks = [];
    else if (name === 'xf') styleMasks.push(masksByFormatId.get(numFmtId));
  });
  return styleMasks;
}

function readSheetPaths(entries: Unzipped): Map<string, string> {
  const pathsById = new Map<string | undefined, string>();
  visitElements(entries['xl/_rels/workbook.xml.rels'], (_name, { Id, Target = '' }) =>
    pathsById.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`),
  );
  const pathsByName = new Map<string, string>();
  visitElements(entries['xl/workbook.xml'], (name, attributes) => {
    if (name === 'sheet') pathsByName.set(attributes.name ?? '', pathsById.get(attributes['r:id']) ?? '');
  });
  return pathsByName;
}

function readSheetMasks(xml: Uint8Array | undefined, styleMasks: (DigitMask | undefined)[]): SheetMasks {
  const masks: SheetMasks = new Map();
  visitElements(xml, (name, { r: address = '', s: styleIndex = '0' }) => {
    const mask = name === 'c' && styleMasks[Number(styleIndex)];
    if (!mask) return;
    const rowIndex = Number(address.replace(/\D/g, '')) - 1;
    const columnNumber = [...address.replace(/\d/g, '')].reduce(
      (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
      0,
    );
    const rowMasks = masks.get(rowIndex) ?? [];
    rowMasks[columnNumber - 1] = mask;
    masks.set(rowIndex, rowMasks);
  });
  return masks;
}

/** Finds the cells that have a digit mask, by sheet name. The workbook reader does not report number formats. */
export function readDigitMasks(entries: Unzipped): Map<string, SheetMasks> {
  const styleMasks = readStyleMasks(entries);
  if (!styleMasks.some(Boolean)) return new Map();
  return new Map(
    [...readSheetPaths(entries)].map(([name, path]) => [name, readSheetMasks(entries[path], styleMasks)]),
  );
}
