import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const CARD_COUNT = 3;

export function OrdersSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-12 w-12 rounded-card" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-4 w-3/5 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
          <Skeleton className="my-1 h-3 w-4/5 rounded-full" />
          <Skeleton className="h-6 w-24 rounded-full" />
          <Skeleton className="h-11 rounded-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
