import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { IconButton } from '@/components/ui/IconButton';
import { SearchPill } from '@/components/ui/SearchPill';
import { useShareBusiness } from '@/hooks/useShareBusiness';
import { goBack } from '@/lib/navigation';

interface BusinessHeaderProps {
  /** Undefined while the business is loading or unavailable. */
  business: { id: string; name: string } | undefined;
  searchText: string;
  onChangeSearchText: (searchText: string) => void;
}

function ShareButton({ business }: { business: { id: string; name: string } }): ReactNode {
  const { t } = useTranslation();
  const { link, share } = useShareBusiness(business);
  return (
    <IconButton
      icon={Share2}
      variant="onBrand"
      accessibilityLabel={t('business.share')}
      disabled={!link}
      onPress={share}
    />
  );
}

export const BusinessHeader = memo(function BusinessHeader({
  business,
  searchText,
  onChangeSearchText,
}: BusinessHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <GradientHeader>
      <View className="min-h-12 flex-row items-center gap-2">
        <IconButton
          icon={ArrowLeft}
          variant="onBrand"
          accessibilityLabel={t('common.back')}
          onPress={() => goBack()}
        />
        {business && (
          <>
            <SearchPill
              variant="onBrand"
              accessibilityLabel={t('business.search')}
              value={searchText}
              onChangeText={onChangeSearchText}
              className="flex-1"
            />
            <ShareButton business={business} />
          </>
        )}
      </View>
    </GradientHeader>
  );
});
