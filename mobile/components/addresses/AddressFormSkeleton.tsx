import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const FIELD_COUNT = 3;

export function AddressFormSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-12 rounded-full" />
      <Skeleton className="h-56 rounded-panel wide:h-72" />
      <Skeleton className="mt-4 h-11 rounded-full" />
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} className="gap-2.5 pt-1">
          <Skeleton className="h-3 w-20 rounded-full" />
          <Skeleton className="h-12 rounded-field" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
