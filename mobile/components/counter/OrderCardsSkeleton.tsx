import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const CARD_COUNT = 2;

export function OrderCardsSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} padded={false} className="gap-3 p-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-4 w-3/4 rounded-full" />
              <Skeleton className="h-3 w-1/2 rounded-full" />
            </View>
            <Skeleton className="h-4 w-16 self-start rounded-full" />
          </View>
          <Skeleton className="h-24 rounded-field" />
          <Skeleton className="h-11 rounded-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
