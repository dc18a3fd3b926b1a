import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';

export interface PixReceiver {
  name: string;
  city: string;
}

/** Builds the dynamic BR Code of a charge. Returns null if `location` is not a valid payload URL. */
export function buildBrCode(location: string, receiver: PixReceiver): string | null {
  return generatePixPayload({
    url: location.replace(/^https:\/\//, ''),
    merchantName: receiver.name,
    merchantCity: receiver.city.toUpperCase(),
  });
}
