import type { Order } from '@freguesia/core/api/orders';
import { LIMITS } from '@freguesia/core/limits';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { isReportOpen, useProblemReports } from '@/hooks/useProblemReports';
import { ProblemReportCard } from './ProblemReportCard';
import { ProblemSheet } from './ProblemSheet';

/** Goes first on the order's screen, where the notification of an answer leads. Newest first. */
export function AnsweredProblems({ order }: { order: Order }): ReactNode {
  const { data: reports = [] } = useProblemReports(order.id);
  return reports
    .filter((report) => !isReportOpen(report))
    .reverse()
    .map((report) => (
      <ProblemReportCard key={report.id} report={report} timeZone={order.business.timeZone} />
    ));
}

/** The button that reports a problem, or the report that is waiting for its answer. */
export function ReportProblem({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { data: reports = [] } = useProblemReports(order.id);
  const [isReporting, setIsReporting] = useState(false);
  const openReport = reports.find(isReportOpen);
  const canReport = !openReport && reports.length < LIMITS.problemReportsPerOrder;
  return (
    <>
      {openReport && <ProblemReportCard report={openReport} timeZone={order.business.timeZone} />}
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
