import { splitSearchWords } from '@freguesia/core/search-text';

/** Street types and titles, each with its usual abbreviations. */
// prettier-ignore
const ABBREVIATIONS_BY_WORD = {
  rua: ['r'], avenida: ['av', 'avda', 'aven'], alameda: ['al'], travessa: ['tv', 'trav'], praca: ['pc', 'pca'],
  rodovia: ['rod'], estrada: ['est', 'estr'], largo: ['lg', 'lgo'], jardim: ['jd'], vila: ['vl'],
  parque: ['pq'], quadra: ['qd'], conjunto: ['cj', 'conj'], doutor: ['dr'], doutora: ['dra'],
  professor: ['prof'], professora: ['profa'], engenheiro: ['eng'], desembargador: ['des'],
  presidente: ['pres'], governador: ['gov'], prefeito: ['pref'], senador: ['sen'], deputado: ['dep'],
  vereador: ['ver'], marechal: ['mal'], general: ['gen', 'gal'], coronel: ['cel'], capitao: ['cap'],
  tenente: ['ten'], almirante: ['alm'], brigadeiro: ['brig'], visconde: ['visc'], padre: ['pe'],
  monsenhor: ['mons'], santo: ['sto'], santa: ['sta'], senhora: ['sra'],
};
const WORDS_BY_ABBREVIATION = new Map(
  Object.entries(ABBREVIATIONS_BY_WORD).flatMap(([word, abbreviations]) =>
    abbreviations.map((abbreviation) => [abbreviation, word] as const),
  ),
);
/** Words that many streets share and that people leave out. */
const GENERIC_WORDS = new Set([...Object.keys(ABBREVIATIONS_BY_WORD), 'de', 'da', 'do', 'das', 'dos']);

const UNIT_NAMES = ['dois', 'tres', 'quatro', 'cinco', 'seis', 'sete', 'oito', 'nove'];
// prettier-ignore
const DAY_NAMES = [
  'primeiro', ...UNIT_NAMES, 'dez', 'onze', 'doze', 'treze', 'quatorze', 'quinze', 'dezesseis', 'dezessete',
  'dezoito', 'dezenove', 'vinte', ...['um', ...UNIT_NAMES].map((unit) => `vinte e ${unit}`), 'trinta', 'trinta e um',
];
const DAY_PATTERN = new RegExp(`\\b(?:${DAY_NAMES.join('|')})(?= de\\b|$)`);

const POSTAL_CODE_PATTERN = /^(?:cep )?(\d{2}) ?(\d{3}) ?(\d{3})(?: (\d{1,6}))?$/;
/** A number that is not the day of a date, with an optional "nº" before it and a letter after it. */
const HOUSE_NUMBER_PATTERN = / (?:(?:n|no|numero) ?)?(\d{1,6})[a-z]?\b(?! de\b)| s ?n\b/g;

export interface StreetNameQuery {
  name: string;
  /** `name` without its generic words. */
  keywords: string;
  number: number | null;
}
export type StreetQuery = StreetNameQuery | { postalCode: string; number: number | null };

/** Every spelling of `text` with two adjacent letters swapped. */
export function listTranspositions(text: string): string[] {
  return [...text.matchAll(/[a-z](?=[a-z])/g)].map(
    ({ index }) => text.slice(0, index) + text.charAt(index + 1) + text.charAt(index) + text.slice(index + 2),
  );
}

/** Gives "R. XV de Novembro" and "RUA QUINZE DE NOVEMBRO" the same form, "rua 15 de novembro". */
export function normalizeStreetName(text: string): string {
  return splitSearchWords(text)
    .map((word) => WORDS_BY_ABBREVIATION.get(word) ?? word)
    .join(' ')
    .replace(/\bxv\b/, '15')
    .replace(/\b1o\b/, '1')
    .replace(DAY_PATTERN, (dayName) => String(DAY_NAMES.indexOf(dayName) + 1));
}

function removeGenericWords(name: string): string {
  return name
    .split(' ')
    .filter((word) => !GENERIC_WORDS.has(word))
    .join(' ');
}

/** Reads a postal code or a street name, each with an optional house number. Text after the number is ignored. */
export function parseStreetQuery(query: string): StreetQuery {
  const text = splitSearchWords(query.replace(/\b(\d{1,2})\.(\d{3})\b/g, '$1$2')).join(' ');
  const postalCodeMatch = POSTAL_CODE_PATTERN.exec(text);
  if (postalCodeMatch)
    return { postalCode: postalCodeMatch.slice(1, 4).join(''), number: Number(postalCodeMatch[4]) || null };

  for (const match of text.matchAll(HOUSE_NUMBER_PATTERN)) {
    const name = normalizeStreetName(text.slice(0, match.index));
    const keywords = removeGenericWords(name);
    // With no keyword before it, the number is the street's name, as in "Rua 7".
    if (keywords) return { name, keywords, number: Number(match[1]) || null };
  }
  const name = normalizeStreetName(text);
  return { name, keywords: removeGenericWords(name) || name, number: null };
}
