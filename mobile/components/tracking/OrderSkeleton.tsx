import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const STEP_COUNT = 5;

export function OrderSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card>
        <View className="flex-row items-center gap-3">
          <Skeleton className="h-[52px] w-[52px] rounded-full" />
          <Skeleton className="h-5 w-3/5 rounded-full" />
        </View>
        <Skeleton className="h-[76px] rounded-card" />
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center gap-5 pt-1">
            <Skeleton className="h-6 w-6 rounded-full" />
            <Skeleton className="h-3 w-1/3 rounded-full" />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
