import type { Order, OrderLine } from '@freguesia/core/api/orders';
import { formatMoney } from '@freguesia/core/money';
import { calculateMissingUnitsRefundCents } from '@freguesia/core/pricing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useAdjustOrderLine } from '@/hooks/useBusinessOrders';

interface MissingItemSheetProps {
  order: Order;
  onClose: () => void;
}

function countRemainingUnits(line: OrderLine): number {
  return line.qty - line.removedQty;
}

function RemovalForm({ order, line, onClose }: MissingItemSheetProps & { line: OrderLine }): ReactNode {
  const { t } = useTranslation();
  const adjustLine = useAdjustOrderLine(order.id);
  const [chosenQty, setChosenQty] = useState(1);
  const missingQty = Math.min(chosenQty, countRemainingUnits(line));
  const remainingQty = countRemainingUnits(line) - missingQty;
  const leavesOrderEmpty =
    remainingQty === 0 && order.lines.every((other) => other === line || countRemainingUnits(other) === 0);
  return (
    <>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {t('counter.missing.units')}
        </Text>
        <Stepper
          accessibilityLabel={t('counter.missing.units')}
          value={missingQty}
          onChange={setChosenQty}
          min={1}
          max={countRemainingUnits(line)}
        />
      </View>
      {leavesOrderEmpty ? (
        <Notice tone="warning" message={t('errors.last_item_removal')} />
      ) : (
        <Button
          label={t('counter.missing.confirm')}
          detail={formatMoney(calculateMissingUnitsRefundCents(order, line, missingQty))}
          loading={adjustLine.isPending}
          onPress={() =>
            adjustLine.mutate({ lineIndex: order.lines.indexOf(line), remainingQty }, { onSuccess: onClose })
          }
        />
      )}
    </>
  );
}

/** Lowers or removes one line, showing the refund before it is made. */
export function MissingItemSheet({ order, onClose }: MissingItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const [lineIndex, setLineIndex] = useState(order.lines.length === 1 ? 0 : -1);
  const selectedLine = order.lines[lineIndex];
  return (
    <Sheet
      visible
      title={t('counter.missing.title')}
      onClose={onClose}
      footer={
        selectedLine ? (
          <RemovalForm key={lineIndex} order={order} line={selectedLine} onClose={onClose} />
        ) : (
          <Button disabled label={t('counter.missing.confirm')} onPress={onClose} />
        )
      }
    >
      <Text variant="small">{t('counter.missing.hint')}</Text>
      <View role="radiogroup" aria-label={t('counter.missing.title')}>
        {order.lines.map(
          (line, index) =>
            countRemainingUnits(line) > 0 && (
              <ChoiceRow
                key={index}
                label={`${countRemainingUnits(line)}× ${line.name}`}
                description={line.options.join(', ')}
                selected={index === lineIndex}
                onPress={() => setLineIndex(index)}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
