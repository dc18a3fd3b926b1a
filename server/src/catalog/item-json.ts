import { type SQL, sql } from 'drizzle-orm';
import type { Item } from '@freguesia/core/api/catalog';
import { getPhotoUrl, type PhotoSize } from '../photos/photo-url';
import { items, optionChoices, optionGroups } from './tables';

function selectPhotoUrl(size: PhotoSize): SQL {
  return sql`replace(${getPhotoUrl(':id', size)}, ':id', ${items}.photo_id::text)`;
}

const optionGroupsJson = sql`array(
  select row_to_json(option_group) from (
    select g.id, g.item_id as "itemId", g.name, g.min, g.max, g.pricing, array(
      select row_to_json(choice) from (
        select c.id, c.name, c.extra_cents as "extraCents", c.available
        from ${optionChoices} c where c.group_id = g.id order by c.position
      ) choice
    ) as choices
    from ${optionGroups} g where g.item_id = ${items}.id order by g.position
  ) option_group
)`;

/**
 * The API's `Item` for the current row of `items`. PostgreSQL writes the JSON because building
 * it for thousands of items here would block the event loop after every change to a catalog.
 */
export const itemJson = sql<Item>`(
  select row_to_json(item) from (
    select id, section_id as "sectionId", business_id as "businessId", name, description,
      price_cents as "priceCents", code, photo_id as "photoId",
      ${selectPhotoUrl('full')} as "photoUrl", ${selectPhotoUrl('thumbnail')} as "thumbnailUrl",
      (available and stock is distinct from 0) as available, stock, position,
      ${optionGroupsJson} as "optionGroups"
  ) item
)`;
