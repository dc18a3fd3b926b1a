import type { OrderLine } from '@freguesia/core/api/orders';
import { formatMoney } from '@freguesia/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

type DisplayedLine = Pick<OrderLine, 'name' | 'qty' | 'options' | 'note' | 'totalCents' | 'removedQty'>;

interface LineOptions {
  /** For whoever prepares the order, who must not overlook a note. */
  highlightsNotes?: boolean;
  /** Shows the units that remain after removals, and no prices. */
  isPackingList?: boolean;
}

const HIGHLIGHTED_NOTE_PROPS = {
  tone: 'ink',
  weight: 'medium',
  className: 'mt-1 max-w-full self-start rounded-md bg-warning-soft px-1.5 py-0.5',
} as const;

function OrderLineRow({
  line,
  highlightsNotes,
  isPackingList,
}: LineOptions & { line: DisplayedLine }): ReactNode {
  const { t } = useTranslation();
  const decoration = line.removedQty === line.qty ? 'line-through' : '';
  return (
    <View className="flex-row items-start gap-3">
      <View className="min-w-8 items-center rounded-md bg-field px-1.5 py-0.5">
        <Text
          variant="label"
          weight="semibold"
          tone="ink"
        >{`${isPackingList ? line.qty - line.removedQty : line.qty}×`}</Text>
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap gap-x-3">
          <Text weight="medium" className={`min-w-0 grow basis-36 ${decoration}`}>
            {line.name}
          </Text>
          {!isPackingList && (
            <Text tone="body" className={decoration}>
              {formatMoney(line.totalCents)}
            </Text>
          )}
        </View>
        {line.options.length > 0 && <Text variant="small">{line.options.join(', ')}</Text>}
        {line.note ? (
          <Text variant="small" {...(highlightsNotes && HIGHLIGHTED_NOTE_PROPS)}>
            {t('orders.lineNote', { note: line.note })}
          </Text>
        ) : null}
        {line.removedQty > 0 && (
          <Text variant="label" tone="danger">
            {t('orders.removedUnits', { count: line.removedQty })}
          </Text>
        )}
      </View>
    </View>
  );
}

export function OrderLines({
  lines,
  ...options
}: LineOptions & { lines: readonly DisplayedLine[] }): ReactNode {
  return (
    <View className="gap-3">
      {lines.map((line, index) => (
        <OrderLineRow key={index} line={line} {...options} />
      ))}
    </View>
  );
}
