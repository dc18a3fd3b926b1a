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

/** Also matches the Portuguese label, so that an address keeps its icon after a switch to English. */
function getLabelIcon(label: string): LucideIcon {
  const suggestion = SUGGESTED_LABELS.find(
    ({ textKey }) => label === i18n.t(textKey) || label === i18n.t(textKey, { lng: 'pt-BR' }),
  );
  return suggestion?.icon ?? MapPin;
}

/** The content of an address's row. An address with no label is titled by its street. */
export function describeAddress(address: Address): { icon: LucideIcon; label: string; description: string } {
  const { label, complement, district } = address;
  return {
    icon: getLabelIcon(label),
    label: label || formatStreetLine(address),
    description: label ? formatAddress(address) : [complement, district].filter(Boolean).join(' – '),
  };
}
