import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function BusinessSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-5 px-4 pt-3">
      <Card padded={false}>
        <Skeleton className="h-24 wide:h-44" />
        <View className="flex-row gap-3 px-4">
          <Skeleton className="-ml-1 -mt-5 h-[76px] w-[76px] rounded-panel border-4 border-white" />
          <View className="flex-1 gap-2 pt-3">
            <Skeleton className="h-5 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
        </View>
        <View className="gap-4 p-4">
          <Skeleton className="h-8 rounded-field" />
          <Skeleton className="h-8 rounded-field" />
        </View>
      </Card>
      <View className="flex-row justify-around border-b border-divider pb-3">
        <Skeleton className="h-4 w-20 rounded-full" />
        <Skeleton className="h-4 w-20 rounded-full" />
      </View>
      <View className="flex-row gap-3">
        <Skeleton className="h-28 flex-1 rounded-card" />
        <Skeleton className="h-28 flex-1 rounded-card" />
      </View>
    </SkeletonGroup>
  );
}

export function BusinessUnavailable(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Store}
      title={t('business.unavailable.title')}
      message={t('business.unavailable.message')}
      action={{ label: t('business.unavailable.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}
