import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useColumnCount } from '@/hooks/useColumnCount';

const ROW_COUNT = 3;

export const CardGridSkeleton = memo(function CardGridSkeleton(): ReactNode {
  const columnCount = useColumnCount();
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Card key={columnIndex} padded={false} className="flex-1">
              <Skeleton className="h-24" />
              <View className="gap-2.5 p-3 pb-5">
                <Skeleton className="h-4 w-4/5 rounded-full" />
                <Skeleton className="h-3 w-3/5 rounded-full" />
                <Skeleton className="h-3 w-2/5 rounded-full" />
              </View>
            </Card>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
});
