import type { Business } from '@freguesia/core/api/businesses';
import type { User } from '@freguesia/core/api/users';
import type { Category } from '@freguesia/core/categories';
import type { Hours } from '@freguesia/core/hours';
import type { FulfilmentMode } from '@freguesia/core/order-states';
import { formatTaxId } from '@freguesia/core/tax-id';
import { createEmptyAddress, type AddressFormValues } from '../address-form';
import { createPhotoValue, type PhotoValue } from '../form-values';
import { DEFAULT_SLOT } from './hours-form';

export interface DeliveryBandValues {
  upToKm: number | null;
  feeCents: number | null;
}

export interface BusinessFormValues {
  name: string;
  category: Category | null;
  description: string;
  phone: string;
  logo: PhotoValue | null;
  cover: PhotoValue | null;
  address: AddressFormValues;
  hours: Hours;
  modes: FulfilmentMode[];
  deliveryFeeCents: number | null;
  deliveryRadiusKm: number | null;
  deliveryBands: DeliveryBandValues[];
  freeDeliveryAboveCents: number | null;
  minOrderCents: number | null;
  prepMinutes: number | null;
  acceptsScheduled: boolean;
  slotCapacity: number | null;
  legalName: string;
  taxId: string;
  contactEmail: string;
}

export function createNewBusinessValues(user: User): BusinessFormValues {
  const slots = [DEFAULT_SLOT];
  return {
    name: '',
    category: null,
    description: '',
    phone: user.phone,
    logo: null,
    cover: null,
    address: createEmptyAddress(user.cityId ?? ''),
    hours: { 0: [], 1: slots, 2: slots, 3: slots, 4: slots, 5: slots, 6: slots },
    modes: ['pickup'],
    deliveryFeeCents: null,
    deliveryRadiusKm: 5,
    deliveryBands: [],
    freeDeliveryAboveCents: null,
    minOrderCents: null,
    prepMinutes: 30,
    acceptsScheduled: false,
    slotCapacity: null,
    legalName: '',
    taxId: '',
    contactEmail: '',
  };
}

export function toBusinessValues(business: Business): BusinessFormValues {
  return {
    name: business.name,
    category: business.category,
    description: business.description,
    phone: business.phone,
    logo: createPhotoValue(business.logoPhotoId, business.logoUrl),
    cover: createPhotoValue(business.coverPhotoId, business.coverThumbnailUrl),
    address: business.address,
    hours: business.hours,
    modes: business.modes,
    deliveryFeeCents: business.deliveryFeeCents,
    deliveryRadiusKm: business.deliveryRadiusKm,
    deliveryBands: business.deliveryBands,
    freeDeliveryAboveCents: business.freeDeliveryAboveCents,
    minOrderCents: business.minOrderCents,
    prepMinutes: business.prepMinutes,
    acceptsScheduled: business.acceptsScheduled,
    slotCapacity: business.slotCapacity,
    legalName: business.legalName ?? '',
    taxId: business.taxId ? formatTaxId(business.taxId) : '',
    contactEmail: business.contactEmail ?? '',
  };
}

/** Omits the fields that the form hides, so that an error in one cannot block saving unseen. */
export function toBusinessInput({
  logo,
  cover,
  deliveryFeeCents,
  deliveryRadiusKm,
  deliveryBands,
  freeDeliveryAboveCents,
  slotCapacity,
  ...values
}: BusinessFormValues): Record<string, unknown> {
  return {
    ...values,
    ...(values.modes.includes('delivery') && {
      deliveryFeeCents: deliveryFeeCents ?? 0,
      deliveryRadiusKm,
      deliveryBands,
      freeDeliveryAboveCents,
    }),
    ...(values.acceptsScheduled && { slotCapacity }),
    logoPhotoId: logo?.id ?? null,
    coverPhotoId: cover?.id ?? null,
    minOrderCents: values.minOrderCents ?? 0,
    taxId: values.taxId.trim() || null,
    contactEmail: values.contactEmail.trim() || null,
  };
}
