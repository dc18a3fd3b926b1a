import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

function RowSkeleton(): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className="h-10 w-10 rounded-full" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-1/3 rounded-full" />
        <Skeleton className="h-3 w-2/3 rounded-full" />
      </View>
    </View>
  );
}

export function CheckoutSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-2">
      <Skeleton className="my-1 h-4 w-44 rounded-full" />
      <Card>
        <RowSkeleton />
      </Card>
      <Card>
        <RowSkeleton />
      </Card>
      <Card className="mt-2">
        <RowSkeleton />
        <RowSkeleton />
      </Card>
    </SkeletonGroup>
  );
}
