import type { Order } from '@freguesia/core/api/orders';
import { LIMITS } from '@freguesia/core/limits';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { hasOpenReport, useProblemReports } from '@/hooks/useProblemReports';
import { ProblemReportCard } from './ProblemReportCard';
import { ProblemSheet } from './ProblemSheet';

/** The customer's reports on an order, their answers, and the button for a new one. */
export function OrderProblems({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { data: reports = [] } = useProblemReports(order.id);
  const [isReporting, setIsReporting] = useState(false);
  const canReport = !hasOpenReport(reports) && reports.length < LIMITS.problemReportsPerOrder;
  return (
    <>
      {reports.map((report) => (
        <ProblemReportCard key={report.id} report={report} timeZone={order.business.timeZone} />
      ))}
      {canReport && (
        <Button
          variant="text"
          size="small"
          icon={LifeBuoy}
          label={t('problems.report')}
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && <ProblemSheet orderId={order.id} onClose={() => setIsReporting(false)} />}
    </>
  );
}
