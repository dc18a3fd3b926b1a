import type { Catalog } from '@freguesia/core/api/catalog';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { usePermission } from '@/hooks/useMyBusiness';
import { ITEM_FILTERS, type ItemFilter } from '@/lib/catalog-editor/editor-rows';

interface FilterChipsProps {
  catalog: Catalog;
  value: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

export const FilterChips = memo(function FilterChips({
  catalog,
  value,
  onChange,
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const canEdit = usePermission('edit_catalog');
  const items = catalog.sections.flatMap((section) => section.items);
  const filters: ItemFilter[] = ['all', 'soldOut'];
  if (canEdit && items.some((item) => item.stock !== null)) filters.push('lowStock');
  return (
    <ChipRow>
      {filters.map((filter) => (
        <Chip
          key={filter}
          label={t(`catalogEditor.filters.${filter}`, { total: items.filter(ITEM_FILTERS[filter]).length })}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
});
