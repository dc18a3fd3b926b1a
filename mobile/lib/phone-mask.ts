import { formatPhone, normalizePhone } from '@freguesia/core/phone';
import { formatWithMask, type MaskArray } from 'react-native-mask-input';

const LANDLINE_DIGIT_COUNT = 10;
const MOBILE_DIGIT_COUNT = 11;

function createMask(pattern: string): MaskArray {
  return [...pattern].map((character) => (character === '9' ? /\d/ : character));
}

const LANDLINE_MASK = createMask('(99) 9999-9999');
const MOBILE_MASK = createMask('(99) 99999-9999');

/** Masks a phone number as it is typed or pasted. A country or trunk prefix is dropped once it is complete. */
export function maskPhone(text: string): string {
  const digits = text.replace(/\D/g, '');
  if (text.includes('+') || digits.startsWith('0') || digits.length > MOBILE_DIGIT_COUNT) {
    const phone = normalizePhone(text);
    return phone ? formatPhone(phone) : text;
  }
  return formatWithMask({
    text: digits,
    mask: digits.length > LANDLINE_DIGIT_COUNT ? MOBILE_MASK : LANDLINE_MASK,
  }).masked;
}
