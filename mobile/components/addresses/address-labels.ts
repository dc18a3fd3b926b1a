import type { Address } from '@freguesia/core/api/addresses';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { formatAddress, formatStreetLine } from '@/lib/address-format';
import { i18n } from '@/lib/i18n';

export const SUGGESTED_LABELS = [
  { textKey: 'addresses.labels.home', icon: House },
  { textKey: 'addresses.labels.work', icon: Briefcase },
] as const;

/** The content of an address's row. An address with no label is titled by its street. */
export function describeAddress(address: Address): { icon: LucideIcon; label: string; description: string } {
  const { label, complement, district } = address;
  return {
    icon: SUGGESTED_LABELS.find(({ textKey }) => i18n.t(textKey) === label)?.icon ?? MapPin,
    label: label || formatStreetLine(address),
    description: label ? formatAddress(address) : [complement, district].filter(Boolean).join(' – '),
  };
}
