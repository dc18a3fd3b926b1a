import type { ProblemReport } from '@freguesia/core/api/problem-reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/lib/format';

export function ProblemReportCard({
  report,
  timeZone,
}: {
  report: ProblemReport;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { answer, answeredAt } = report;
  return (
    <Card role="group" aria-label={t('problems.reported')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="subheading">{t('problems.reported')}</Text>
        <Badge
          label={t(answer ? 'problems.answered' : 'problems.open')}
          tone={answer ? 'success' : 'warning'}
        />
      </View>
      <View className="gap-1">
        <Text variant="caption">{`${t(`problems.categories.${report.category}`)} · ${formatDateTime(report.createdAt, timeZone)}`}</Text>
        <Text variant="small" tone="ink">
          {report.message}
        </Text>
      </View>
      {answeredAt ? (
        <View className="gap-0.5 rounded-card bg-field p-3">
          <Text
            variant="caption"
            weight="semibold"
            tone="maroon"
          >{`${t('problems.answer')} · ${formatDateTime(answeredAt, timeZone)}`}</Text>
          <Text variant="small" tone="body">
            {answer}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}
