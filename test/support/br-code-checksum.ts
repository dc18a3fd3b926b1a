/** CRC-16/CCITT-FALSE as four hexadecimal digits, independent of the library that builds our BR Codes. */
export function computeBrCodeChecksum(text: string) {
  let checksum = 0xffff;
  for (const byte of Buffer.from(text)) {
    checksum ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) {
      checksum = ((checksum << 1) ^ (checksum & 0x8000 ? 0x1021 : 0)) & 0xffff;
    }
  }
  return checksum.toString(16).toUpperCase().padStart(4, '0');
}
