import type { ImportReport } from '@freguesia/core/api/catalog-import';
import { formatMoney } from '@freguesia/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

export function ChangesCard({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const changedCount = report.updated - report.unchanged;
  const unlistedCount = report.created + changedCount - report.changes.length;
  return (
    <Card title={t('catalogImport.changes')}>
      <View className="flex-row flex-wrap gap-2">
        <Badge tone="success" label={`${t('catalogImport.created')}: ${report.created}`} />
        <Badge tone="info" label={`${t('catalogImport.changed')}: ${changedCount}`} />
        <Badge tone="neutral" label={`${t('catalogImport.unchanged')}: ${report.unchanged}`} />
      </View>
      <View>
        {report.changes.map(({ row, name, sectionName, priceCents, previousPriceCents }) => (
          <ListRow
            key={row}
            label={name}
            description={sectionName}
            trailing={
              <View className="items-end">
                <Text weight="semibold" tone="brand">
                  {formatMoney(priceCents)}
                </Text>
                {previousPriceCents !== null && previousPriceCents !== priceCents && (
                  <Text variant="caption">
                    {t('catalogImport.previousPrice', { price: formatMoney(previousPriceCents) })}
                  </Text>
                )}
              </View>
            }
          />
        ))}
      </View>
      {unlistedCount > 0 && (
        <Text variant="small">{t('catalogImport.moreRows', { number: unlistedCount })}</Text>
      )}
    </Card>
  );
}
