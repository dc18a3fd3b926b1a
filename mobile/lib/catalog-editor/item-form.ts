import type { Item } from '@freguesia/core/api/catalog';
import type { OptionGroupInput } from '@freguesia/core/api/catalog-inputs';
import { createPhotoValue, type PhotoValue } from '../form-values';

export interface ItemFormValues {
  photo: PhotoValue | null;
  name: string;
  description: string;
  priceCents: number | null;
  sectionId: string | null;
  code: string;
  stock: number | null;
  optionGroups: OptionGroupInput[];
}

export function createNewItemValues(sectionId: string | null): ItemFormValues {
  return {
    photo: null,
    name: '',
    description: '',
    priceCents: null,
    sectionId,
    code: '',
    stock: null,
    optionGroups: [],
  };
}

/** Leaves out availability, so that saving never undoes what staff marked as sold out meanwhile. */
export function toItemValues(item: Item): ItemFormValues {
  return {
    photo: createPhotoValue(item.photoId, item.thumbnailUrl),
    name: item.name,
    description: item.description,
    priceCents: item.priceCents,
    sectionId: item.sectionId,
    code: item.code ?? '',
    stock: item.stock,
    optionGroups: item.optionGroups.map(({ itemId, choices, ...group }) => ({
      ...group,
      choices: choices.map(({ available, ...choice }) => choice),
    })),
  };
}

export function toItemInput({ photo, ...values }: ItemFormValues): Record<string, unknown> {
  return { ...values, photoId: photo?.id ?? null };
}
