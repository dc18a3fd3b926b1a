import type { AddressFields } from '@freguesia/core/api/addresses';

export function formatPostalCode(digits: string): string {
  return `${digits.slice(0, 5)}-${digits.slice(5)}`;
}

/** "Rua das Flores, 100" */
export function formatStreetLine({ street, number }: { street: string; number: string | null }): string {
  return number ? `${street}, ${number}` : street;
}

/** "Rua das Flores, 100, ap. 12 – Centro" */
export function formatAddress(address: AddressFields): string {
  return `${[formatStreetLine(address), address.complement].filter(Boolean).join(', ')} – ${address.district}`;
}
