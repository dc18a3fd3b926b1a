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
    <SkeletonGroup className="px-4 pt-3">
      <Card padded={false}>
        <Skeleton className="h-24 wide:h-44" />
        <View className="gap-4 p-4">
          <Skeleton className="h-5 w-3/5 rounded-full" />
          <Skeleton className="h-3 w-2/5 rounded-full" />
          <Skeleton className="h-8 rounded-field" />
          <Skeleton className="h-8 rounded-field" />
        </View>
      </Card>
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
