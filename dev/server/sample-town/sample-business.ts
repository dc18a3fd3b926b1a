import type { z } from 'zod';
import type { businessInputSchema } from '@freguesia/core/api/business-inputs';
import type { itemInputSchema } from '@freguesia/core/api/catalog-inputs';
import type { couponInputSchema } from '@freguesia/core/api/coupons';
import type { ItemIcons } from './pictures';

type BusinessInput = z.input<typeof businessInputSchema>;
type ItemInput = z.input<typeof itemInputSchema>;
export type SampleOptionGroup = NonNullable<ItemInput['optionGroups']>[number];

/** `icon` names a Fluent Emoji picture, or one for the dish and one for its flavor. */
export type SampleItem = [
  name: string,
  priceCents: number,
  icon: string | ItemIcons,
  description: string,
  extras?: Partial<ItemInput>,
];

export interface SampleBusiness {
  ownerEmail?: string;
  profile: Pick<BusinessInput, 'name' | 'category' | 'description'> & Partial<BusinessInput>;
  street: string;
  houseNumber: number;
  icon: string;
  /** The hue of its pictures' backgrounds, in degrees. */
  hue: number;
  sections: Record<string, SampleItem[]>;
  coupons?: z.input<typeof couponInputSchema>[];
  reviews: [stars: number, comment: string, reply?: string][];
}

export function createOptionGroup(
  name: string,
  min: number,
  max: number,
  extraCentsByChoice: Record<string, number>,
): SampleOptionGroup {
  const choices = Object.entries(extraCentsByChoice).map(([choiceName, extraCents]) => ({
    name: choiceName,
    extraCents,
  }));
  return { name, min, max, choices };
}
