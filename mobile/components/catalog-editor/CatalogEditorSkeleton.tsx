import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const ROW_COUNT = 2;

function ItemCardSkeleton(): ReactNode {
  return (
    <Card padded={false} className="flex-1">
      <Skeleton className="h-28" />
      <View className="gap-2.5 p-3">
        <Skeleton className="h-4 w-4/5 rounded-full" />
        <Skeleton className="h-3 w-2/5 rounded-full" />
      </View>
      <View className="items-end border-t border-divider p-2.5">
        <Skeleton className="h-6 w-11 rounded-full" />
      </View>
    </Card>
  );
}

export function CatalogEditorSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-11 rounded-full wide:hidden" />
      <Skeleton className="h-12 rounded-full" />
      <View className="flex-row gap-2">
        <Skeleton className="h-9 w-24 rounded-full" />
        <Skeleton className="h-9 w-28 rounded-full" />
      </View>
      <Skeleton className="my-2 h-5 w-32 rounded-full" />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <ItemCardSkeleton key={columnIndex} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}
