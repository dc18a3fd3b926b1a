import type { SalesReport } from '@freguesia/core/api/sales';
import { formatMoney } from '@freguesia/core/money';
import type { Period } from '@freguesia/core/periods';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { openSalesOrders } from './open-sales-orders';

const STANDARD_DEDUCTIONS = ['discountCents', 'refundCents', 'commissionCents'] as const;
/** Shown only when they are not zero. */
const OCCASIONAL_DEDUCTIONS = ['reversalCents', 'inProgressCents'] as const;

interface SalesCardProps {
  report: SalesReport;
  period: Period;
}

interface FigureLinkProps {
  label: string;
  description?: string;
  cents: number;
  isTotal?: boolean;
  onPress: () => void;
}

/** A figure that opens the orders behind it. */
export function FigureLink({
  label,
  description,
  cents,
  isTotal = false,
  onPress,
}: FigureLinkProps): ReactNode {
  const amount = formatMoney(cents);
  return (
    <Touchable
      accessibilityLabel={[label, description, amount].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 py-1"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className="max-w-full">
          <Text variant={isTotal ? 'subheading' : 'label'} numberOfLines={2}>
            {label}
          </Text>
          {description ? <Text variant="caption">{description}</Text> : null}
        </View>
        <Text
          variant={isTotal ? 'title' : 'label'}
          weight={isTotal ? 'bold' : 'semibold'}
          tone={isTotal ? 'brand' : 'ink'}
          className="ml-auto"
        >
          {amount}
        </Text>
      </View>
      <ChevronRight size={16} color={colors.outline} />
    </Touchable>
  );
}

export function TotalsCard({ report: { totals }, period }: SalesCardProps): ReactNode {
  const { t } = useTranslation();
  const deductions = [
    ...STANDARD_DEDUCTIONS,
    ...OCCASIONAL_DEDUCTIONS.filter((figure) => totals[figure] !== 0),
  ];
  return (
    <Card title={t('payouts.sales.totals')} className="wide:flex-1">
      <View>
        <FigureLink
          label={t('payouts.figures.salesCents')}
          description={t('payouts.orderCount', { count: totals.orderCount })}
          cents={totals.salesCents}
          onPress={() => openSalesOrders({ ...period, figure: 'salesCents' })}
        />
        {deductions.map((figure) => (
          <FigureLink
            key={figure}
            label={t(`payouts.figures.${figure}`)}
            cents={-totals[figure]}
            onPress={() => openSalesOrders({ ...period, figure })}
          />
        ))}
      </View>
      <Divider />
      <FigureLink
        isTotal
        label={t('payouts.figures.netCents')}
        cents={totals.netCents}
        onPress={() => openSalesOrders({ ...period, figure: 'netCents' })}
      />
    </Card>
  );
}

export function MethodsCard({ report, period }: SalesCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('payouts.sales.byMethod')} className="wide:flex-1">
      {report.methods.map(({ method, orderCount, salesCents }) => (
        <View key={method} className="gap-1">
          <FigureLink
            label={t(`common.paymentMethods.${method}`)}
            description={t('payouts.orderCount', { count: orderCount })}
            cents={salesCents}
            onPress={() => openSalesOrders({ ...period, method, figure: 'salesCents' })}
          />
          <View className="h-1.5 rounded-full bg-field">
            <View
              className="h-full rounded-full bg-brand"
              style={{ width: `${(100 * salesCents) / report.totals.salesCents}%` }}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

export function BestSellersCard({ report, period }: SalesCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('payouts.sales.bestSellers')} className="wide:flex-1">
      <View className="gap-1">
        {report.bestSellers.map(({ itemId, name, qty, salesCents }) => (
          <FigureLink
            key={itemId}
            label={name}
            description={t('payouts.sales.unitCount', { count: qty })}
            cents={salesCents}
            onPress={() => openSalesOrders({ ...period, itemId, itemName: name, figure: 'salesCents' })}
          />
        ))}
      </View>
    </Card>
  );
}
