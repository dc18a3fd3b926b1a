import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PulseView } from './PulseView';

/** A grey block; `className` gives its size and corner radius. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={`bg-divider ${className}`} />;
}

/** Pulses the blocks inside it and announces them as one progress indicator. */
export function SkeletonGroup({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PulseView accessible role="progressbar" aria-label={t('common.loading')}>
      <View className={className}>{children}</View>
    </PulseView>
  );
}

function SkeletonRecord(): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-3 rounded-card border border-divider bg-white p-4">
      <Skeleton className="h-14 w-14 rounded-card" />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-4 w-2/3 rounded-full" />
        <Skeleton className="h-3 w-2/5 rounded-full" />
      </View>
    </View>
  );
}

export function SkeletonList({
  rowCount = 4,
  columnCount = 1,
}: {
  rowCount?: number;
  columnCount?: number;
}): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <SkeletonRecord key={columnIndex} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}
