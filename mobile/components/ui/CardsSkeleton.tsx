import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Skeleton, SkeletonGroup } from './Skeleton';

const ROW_COUNTS = [4, 3];

function FieldSkeleton(): ReactNode {
  return (
    <View className="gap-2.5 pt-1">
      <Skeleton className="h-3 w-24 rounded-full" />
      <Skeleton className="h-12 rounded-field" />
    </View>
  );
}

function DetailSkeleton(): ReactNode {
  return (
    <View className="flex-row justify-between py-2">
      <Skeleton className="h-4 w-1/2 rounded-full" />
      <Skeleton className="h-4 w-16 rounded-full" />
    </View>
  );
}

const ROW_SKELETONS = { form: FieldSkeleton, details: DetailSkeleton };

/** The loading state of titled cards that stack on a phone and form two columns on a wide screen. */
export function CardsSkeleton({ variant }: { variant: keyof typeof ROW_SKELETONS }): ReactNode {
  const RowSkeleton = ROW_SKELETONS[variant];
  return (
    <SkeletonGroup className="gap-4 wide:flex-row wide:items-start">
      {ROW_COUNTS.map((rowCount, cardIndex) => (
        <Card key={cardIndex} className="wide:flex-1">
          <Skeleton className="h-5 w-36 rounded-full" />
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <RowSkeleton key={rowIndex} />
          ))}
        </Card>
      ))}
    </SkeletonGroup>
  );
}
