import { formatPhone as formatNationalPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { isValidPhone } from '@brazilian-utils/brazilian-utils/is-valid-phone';

const COUNTRY_PREFIX = '+55';
/** An optional country code, then an optional trunk zero with a carrier code, then area code and number. */
const DIALLED_NUMBER_PATTERN = /^(?:(?:00)?55)?(?:0(?:\d\d)?)?([1-9]\d{9,10})$/;

/** Converts a Brazilian mobile or landline number, however it was typed, to E.164; null if invalid. */
export function normalizePhone(text: string): string | null {
  const dialled = text.normalize('NFKC').replace(/[^\d+]/g, '');
  const isInternational = dialled.startsWith('+');
  if (isInternational && !dialled.startsWith(COUNTRY_PREFIX)) return null;

  const digits = isInternational ? dialled.slice(COUNTRY_PREFIX.length) : dialled;
  const nationalNumber = DIALLED_NUMBER_PATTERN.exec(digits)?.[1];
  return nationalNumber && isValidPhone(nationalNumber) ? COUNTRY_PREFIX + nationalNumber : null;
}

/** `phone` is in E.164. */
export function isMobilePhone(phone: string): boolean {
  return isValidPhone(phone, { accept: ['mobile'] });
}

/** Formats an E.164 number as "(41) 3333-4444" or "(41) 91234-5678". */
export function formatPhone(phone: string): string {
  return formatNationalPhone(phone.replace(COUNTRY_PREFIX, ''), { mask: 'nanp' });
}
