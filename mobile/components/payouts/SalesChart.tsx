import type { SalesReport } from '@freguesia/core/api/sales';
import { formatMoney } from '@freguesia/core/money';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { getAxisLimitCents, listSalesBars, type SalesBar } from '@/lib/sales-format';
import { openSalesOrders } from './open-sales-orders';
import { FigureLink } from './SalesCards';

const GRID_FRACTIONS = [1, 0.5, 0];
const MAX_AXIS_LABEL_COUNT = 12;
const CROWDED_LABEL_INTERVAL = 5;

interface PlotProps {
  bars: SalesBar[];
  limitCents: number;
  selectedBar: SalesBar;
  onSelect: (bar: SalesBar) => void;
}

/** A month's bars are too narrow to tap, so the whole plot follows the finger. */
function Plot({ bars, limitCents, selectedBar, onSelect }: PlotProps): ReactNode {
  const widthRef = useRef(0);

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    const bar = bars[Math.floor((nativeEvent.locationX / widthRef.current) * bars.length)];
    if (bar) onSelect(bar);
  }

  return (
    <View
      className="h-40 web:cursor-pointer"
      style={{ pointerEvents: 'box-only' }}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedBar}
      onResponderMove={selectTouchedBar}
    >
      <View className="absolute inset-0 justify-between">
        {GRID_FRACTIONS.map((fraction) => (
          <Divider key={fraction} />
        ))}
      </View>
      <View className="flex-1 flex-row">
        {bars.map((bar) => (
          <View
            key={bar.period.from}
            accessible
            role="img"
            aria-label={`${bar.title}: ${formatMoney(bar.salesCents)}`}
            className="flex-1 items-center justify-end"
          >
            <View
              className={`w-2/3 rounded-t ${bar === selectedBar ? 'bg-maroon' : 'bg-brand'}`}
              style={{ height: `${(100 * bar.salesCents) / limitCents}%` }}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

function DateAxis({ bars }: { bars: SalesBar[] }): ReactNode {
  const labelInterval = bars.length > MAX_AXIS_LABEL_COUNT ? CROWDED_LABEL_INTERVAL : 1;
  return (
    <View aria-hidden className="mt-1.5 flex-row">
      {bars.map((bar, index) => (
        <View key={bar.period.from} className="flex-1 items-center">
          {index % labelInterval === 0 && (
            <Text variant="caption" maxFontSizeMultiplier={1} className="w-10 text-center">
              {bar.axisLabel}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

/** `days` must not be empty. The highest bar is selected until the user picks another. */
export function SalesChart({ days }: { days: SalesReport['days'] }): ReactNode {
  const { t } = useTranslation();
  const bars = useMemo(() => listSalesBars(days), [days]);
  const [selectedTitle, setSelectedTitle] = useState<string>();
  const highestBar = bars.reduce((highest, bar) => (bar.salesCents > highest.salesCents ? bar : highest));
  const selectedBar = bars.find((bar) => bar.title === selectedTitle) ?? highestBar;
  const limitCents = getAxisLimitCents(highestBar.salesCents);
  return (
    <Card
      title={t(bars.length === days.length ? 'payouts.sales.byDay' : 'payouts.sales.byMonth')}
      className="wide:flex-1"
    >
      <View className="mt-2 flex-row gap-2">
        <View aria-hidden className="-mt-2 h-44 items-end justify-between">
          {GRID_FRACTIONS.map((fraction) => (
            <Text key={fraction} variant="caption" maxFontSizeMultiplier={1}>
              {formatMoney(limitCents * fraction).replace(',00', '')}
            </Text>
          ))}
        </View>
        <View className="flex-1">
          <Plot
            bars={bars}
            limitCents={limitCents}
            selectedBar={selectedBar}
            onSelect={(bar) => setSelectedTitle(bar.title)}
          />
          <DateAxis bars={bars} />
        </View>
      </View>
      <View className="rounded-card bg-field px-3 py-1">
        <FigureLink
          label={selectedBar.title}
          description={t('payouts.orderCount', { count: selectedBar.orderCount })}
          cents={selectedBar.salesCents}
          onPress={() => openSalesOrders({ ...selectedBar.period, figure: 'salesCents' })}
        />
      </View>
    </Card>
  );
}
