import { findCity } from '@freguesia/core/cities';
import { LIMITS } from '@freguesia/core/limits';
import type { StreetAddress } from './save-street-addresses';

/** The columns read from IBGE's CNEFE file. */
export const CNEFE_COLUMNS = [
  'COD_MUNICIPIO',
  'CEP',
  'DSC_LOCALIDADE',
  'NOM_TIPO_SEGLOGR',
  'NOM_TITULO_SEGLOGR',
  'NOM_SEGLOGR',
  'NUM_ENDERECO',
  'LATITUDE',
  'LONGITUDE',
  'NV_GEO_COORD',
] as const;
type CnefeColumn = (typeof CNEFE_COLUMNS)[number];
export type CnefeRow = Record<CnefeColumn, string>;

const UNNAMED_STREET = 'SEM DENOMINACAO';
const LOWEST_ACCURACY_LEVEL = 6;
const LOWERCASE_WORDS = new Set(['de', 'da', 'do', 'das', 'dos', 'e']);
const ROMAN_NUMERAL_PATTERN = /^x{0,3}(ix|iv|v?i{0,3})$/;

const TEXT_PATTERN = new RegExp(`^[^\\p{Cc}]{0,${LIMITS.nameLength}}$`, 'u');

// A spreadsheet drops a postal code's leading zero and writes decimal commas.
const PATTERNS_BY_COLUMN: Record<CnefeColumn, RegExp> = {
  COD_MUNICIPIO: /^\d{7}$/,
  CEP: /^\d{7,8}$/,
  DSC_LOCALIDADE: TEXT_PATTERN,
  NOM_TIPO_SEGLOGR: TEXT_PATTERN,
  NOM_TITULO_SEGLOGR: TEXT_PATTERN,
  NOM_SEGLOGR: TEXT_PATTERN,
  NUM_ENDERECO: /^\d{0,9}$/,
  LATITUDE: /^-?[0-3]?\d([.,]\d{1,20})?$/,
  LONGITUDE: /^-[2-7]\d([.,]\d{1,20})?$/,
  NV_GEO_COORD: /^\d?$/,
};

function toTitleCase(text: string): string {
  const words = text.toLowerCase().split(' ').filter(Boolean);
  return words
    .map((word, index) => {
      if (LOWERCASE_WORDS.has(word) && index > 0 && index < words.length - 1) return word;
      return ROMAN_NUMERAL_PATTERN.test(word)
        ? word.toUpperCase()
        : word.charAt(0).toUpperCase() + word.slice(1);
    })
    .join(' ');
}

export function findInvalidColumn(row: CnefeRow): CnefeColumn | undefined {
  if (!findCity(row.COD_MUNICIPIO)) return 'COD_MUNICIPIO';
  return CNEFE_COLUMNS.find((column) => !PATTERNS_BY_COLUMN[column].test(row[column]));
}

/** Converts a row that passed `findInvalidColumn`. Null if its street has no name to search by. */
export function convertCnefeRow(row: CnefeRow): StreetAddress | null {
  if (row.NOM_SEGLOGR === '' || row.NOM_SEGLOGR.startsWith(UNNAMED_STREET)) return null;
  return {
    cityId: row.COD_MUNICIPIO,
    street: toTitleCase(`${row.NOM_TIPO_SEGLOGR} ${row.NOM_TITULO_SEGLOGR} ${row.NOM_SEGLOGR}`),
    district: toTitleCase(row.DSC_LOCALIDADE),
    postalCode: row.CEP.padStart(8, '0'),
    number: Number(row.NUM_ENDERECO),
    lat: Number(row.LATITUDE.replace(',', '.')),
    lng: Number(row.LONGITUDE.replace(',', '.')),
    accuracyLevel: Number(row.NV_GEO_COORD) || LOWEST_ACCURACY_LEVEL,
  };
}
