import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const ROW_COUNT = 2;

export function FavoritesSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Card key={columnIndex} padded={false} className="flex-1">
              <Skeleton className="h-20" />
              <View className="gap-3 px-3 pb-3">
                <Skeleton className="-mt-6 h-12 w-12 rounded-card border-2 border-white" />
                <Skeleton className="h-4 w-1/2 rounded-full" />
                <Skeleton className="h-3 w-4/5 rounded-full" />
                <Skeleton className="mt-3 h-9 w-3/5 rounded-field" />
                <Skeleton className="h-11 rounded-full" />
              </View>
            </Card>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}
