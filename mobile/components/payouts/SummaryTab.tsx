import type { SalesReport } from '@freguesia/core/api/sales';
import { MINUTE_MS } from '@freguesia/core/durations';
import { getLocalDate, getPeriod, type Period } from '@freguesia/core/periods';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useMembership } from '@/hooks/useMyBusiness';
import { useRefreshPayouts, useSalesReport } from '@/hooks/usePayouts';
import { useServerNow } from '@/hooks/useServerNow';
import { formatPeriod } from '@/lib/sales-format';
import { BalanceSection } from './BalanceSection';
import { DownloadCsvButton } from './DownloadCsvButton';
import { PeriodPicker, type PeriodSelection } from './PeriodPicker';
import { BestSellersCard, MethodsCard, TotalsCard } from './SalesCards';
import { SalesChart } from './SalesChart';

function SalesSummary({ report, period }: { report: SalesReport; period: Period }): ReactNode {
  const { t } = useTranslation();
  const { businessId } = useMembership();
  if (report.totals.orderCount === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('payouts.sales.empty')}
        message={t('payouts.sales.emptyHint')}
      />
    );
  }
  return (
    <>
      <View className="gap-4 wide:flex-row">
        {report.days.length > 1 && <SalesChart days={report.days} />}
        <TotalsCard report={report} period={period} />
      </View>
      <View className="gap-4 wide:flex-row">
        <MethodsCard report={report} period={period} />
        {report.bestSellers.length > 0 && <BestSellersCard report={report} period={period} />}
      </View>
      <View className="wide:self-end">
        <DownloadCsvButton
          fileName={t('payouts.sales.fileName', { ...period })}
          path={`/businesses/${businessId}/sales/export`}
          params={period}
        />
      </View>
    </>
  );
}

export function SummaryTab({ timeZone }: { timeZone: string }): ReactNode {
  const [selection, setSelection] = useState<PeriodSelection>({ unit: 'week', offset: 0 });
  const period = getPeriod(selection.unit, getLocalDate(useServerNow(MINUTE_MS), timeZone), selection.offset);
  const reportQuery = useSalesReport(period);
  const refreshPayouts = useRefreshPayouts();
  return (
    <Screen width="wide" onRefresh={refreshPayouts}>
      <BalanceSection />
      <PeriodPicker
        selection={selection}
        label={formatPeriod(selection.unit, period)}
        onChange={setSelection}
      />
      <QueryState query={reportQuery} skeleton={<CardsSkeleton variant="details" />}>
        {(report) => <SalesSummary report={report} period={period} />}
      </QueryState>
    </Screen>
  );
}
