import { QUEUE_KINDS, type Overview, type QueueItem, type QueueKind } from '@freguesia/core/api/operator';
import { formatMoney } from '@freguesia/core/money';
import Bike from 'lucide-react-native/icons/bike';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Percent from 'lucide-react-native/icons/percent';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureCard, FigureRow } from '@/components/ui/FigureCard';
import { Text } from '@/components/ui/Text';
import { useOverview, useQueue } from '@/hooks/useConsole';
import { formatNumber } from '@/lib/format';
import { ClosedBusinessCard } from './ClosedBusinessCard';
import { ConsoleList } from './ConsoleList';
import { ListSummary } from './ListSummary';
import { QueueCard } from './QueueCard';

function TodayFigures({ overview: { today, activeOrderCount } }: { overview: Overview }): ReactNode {
  const { t } = useTranslation();
  return (
    <FigureRow>
      <FigureCard
        icon={TrendingUp}
        tone="success"
        label={t('operator.today.sales')}
        value={formatMoney(today.salesCents)}
        hint={t('payouts.orderCount', { count: today.orderCount })}
      />
      <FigureCard
        icon={Bike}
        tone="info"
        label={t('operator.today.active')}
        value={formatNumber(activeOrderCount)}
        hint={t('operator.today.activeHint')}
      />
      <FigureCard
        icon={Undo2}
        tone="warning"
        label={t('payouts.figures.refundCents')}
        value={formatMoney(today.refundCents)}
        hint={t('operator.today.ofToday')}
      />
      <FigureCard
        icon={Percent}
        label={t('payouts.figures.commissionCents')}
        value={formatMoney(today.commissionCents)}
        hint={t('operator.today.ofToday')}
      />
    </FigureRow>
  );
}

function renderQueueItem(item: QueueItem): ReactElement {
  return item.kind === 'closed_business' ? <ClosedBusinessCard item={item} /> : <QueueCard item={item} />;
}

export function OverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedKind, setSelectedKind] = useState<QueueKind>();
  const overviewQuery = useOverview();
  const queueQuery = useQueue(selectedKind);
  return (
    <ConsoleList
      query={queueQuery}
      renderItem={renderQueueItem}
      keyExtractor={(item) => `${item.kind}:${item.id}`}
      empty={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('operator.queue.empty')}
          message={t('operator.queue.emptyHint')}
        />
      }
      header={
        <>
          <ListSummary query={overviewQuery} listQuery={queueQuery}>
            {(overview) => <TodayFigures overview={overview} />}
          </ListSummary>
          <Text role="heading" aria-level={2} variant="heading" className="mt-3">
            {t('operator.queue.title')}
          </Text>
          <ChipRow>
            <Chip
              label={t('operator.all')}
              selected={!selectedKind}
              onPress={() => setSelectedKind(undefined)}
            />
            {QUEUE_KINDS.map((kind) => (
              <Chip
                key={kind}
                label={[t(`operator.queue.filters.${kind}`), overviewQuery.data?.queueCounts[kind]]
                  .filter(Boolean)
                  .join(' · ')}
                selected={kind === selectedKind}
                onPress={() => setSelectedKind(kind)}
              />
            ))}
          </ChipRow>
        </>
      }
    />
  );
}
