import { LIMITS } from '@freguesia/core/limits';
import { formatMoney } from '@freguesia/core/money';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { removeLine, setLineQuantity } from '@/lib/cart/cart';
import {
  calculateCartLineCents,
  listLineChoices,
  type CartLine,
  type LineChange,
} from '@/lib/cart/cart-lines';
import { updateCart } from '@/lib/cart/cart-store';
import { i18n } from '@/lib/i18n';

interface CartLineCardProps {
  line: CartLine;
  isBlocked: boolean;
  onEdit: (line: CartLine) => void;
}

function describeChange(line: CartLine, change: LineChange): string {
  if (change.reason === 'insufficient_stock')
    return i18n.t('cart.changes.insufficient_stock', { count: change.stock });
  if (change.reason !== 'price_changed') return i18n.t(`cart.changes.${change.reason}`);
  return i18n.t('cart.changes.price_changed', {
    previous: formatMoney(change.previousCents),
    current: formatMoney(calculateCartLineCents(line, 1)),
  });
}

function LineControls({ line, onEdit }: Omit<CartLineCardProps, 'isBlocked'>): ReactNode {
  const { t } = useTranslation();
  const { key, name } = line;
  const removeFromCart = (): void => updateCart((cart) => removeLine(cart, key));
  if (line.change?.reason === 'unavailable') {
    return (
      <Button
        variant="outline"
        size="small"
        label={t('common.remove')}
        accessibilityLabel={t('common.removeNamed', { name })}
        onPress={removeFromCart}
        className="self-start"
      />
    );
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <Stepper
        accessibilityLabel={name}
        value={line.qty}
        min={1}
        max={LIMITS.lineQuantity}
        onChange={(qty) => updateCart((cart) => setLineQuantity(cart, key, qty))}
        onRemove={removeFromCart}
      />
      <Button
        variant="text"
        size="small"
        label={t('common.edit')}
        accessibilityLabel={t('cart.editLine', { name })}
        onPress={() => onEdit(line)}
        className="-mr-2"
      />
    </View>
  );
}

export const CartLineCard = memo(function CartLineCard({
  line,
  isBlocked,
  onEdit,
}: CartLineCardProps): ReactNode {
  const { t } = useTranslation();
  const options = listLineChoices(line).map((choice) => choice.name);
  const change = isBlocked || line.change?.reason === 'price_changed' ? line.change : undefined;
  const highlightClass = isBlocked ? 'border-danger' : 'border-warning';
  return (
    <View
      role="listitem"
      className={`gap-3 rounded-card border bg-white p-3 ${change ? highlightClass : 'border-divider'}`}
    >
      {change && <Notice tone={isBlocked ? 'danger' : 'warning'} message={describeChange(line, change)} />}
      <View className="flex-row gap-3">
        <Photo url={line.thumbnailUrl} accessibilityLabel={null} className="h-20 w-20 rounded-field" />
        <View className="flex-1 gap-1">
          <View>
            <Text weight="medium">{line.name}</Text>
            {options.length > 0 && <Text variant="small">{options.join(', ')}</Text>}
            {line.note ? <Text variant="small">{t('orders.lineNote', { note: line.note })}</Text> : null}
          </View>
          <Text variant="subheading" weight="bold" tone="brand">
            {formatMoney(calculateCartLineCents(line))}
          </Text>
          <LineControls line={line} onEdit={onEdit} />
        </View>
      </View>
    </View>
  );
});
