import { CATEGORIES, type Category } from '@freguesia/core/categories';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressPickerSheet } from '@/components/addresses/AddressPickerSheet';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { SearchPill } from '@/components/ui/SearchPill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORY_ICONS } from '@/constants/category-icons';
import { colors } from '@/constants/theme';
import { useAddresses, useDeliveryAddress } from '@/hooks/useAddresses';
import { useIsWide } from '@/hooks/useIsWide';
import { useUser } from '@/hooks/useUser';
import { formatStreetLine } from '@/lib/address-format';

interface LocationButtonProps {
  label: string;
  value: string;
  onPress: () => void;
  className: string;
}

interface HomeHeaderProps {
  searchText: string;
  category: Category | undefined;
  onChangeSearchText: (searchText: string) => void;
  onChangeCategory: (category: Category | undefined) => void;
}

interface CategoryChipProps extends Pick<HomeHeaderProps, 'category' | 'onChangeCategory'> {
  isSelected: boolean;
}

function LocationButton({ label, value, onPress, className }: LocationButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={`${label}: ${value}`}
      onPress={onPress}
      className={`min-h-11 justify-center ${className}`}
    >
      <Text
        variant="caption"
        tone="white"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="opacity-90"
      >
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text
          variant="label"
          weight="bold"
          tone="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {value}
        </Text>
        <View>
          <ChevronDown size={16} color={colors.white} />
        </View>
      </View>
    </Touchable>
  );
}

const LocationBar = memo(function LocationBar(): ReactNode {
  const { t } = useTranslation();
  const { city } = useUser();
  const { address } = useDeliveryAddress();
  const hasNoAddress = useAddresses().data?.length === 0;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const missingAddressText = t(hasNoAddress ? 'home.addAddress' : 'home.chooseAddress');
  return (
    <View className="flex-row items-center gap-2">
      <LocationButton
        label={t('home.city')}
        value={city?.name ?? ''}
        onPress={() => router.navigate('/city')}
        className="max-w-[38%]"
      />
      <View className="h-8 w-px bg-white/25" />
      <LocationButton
        label={t('home.deliverTo')}
        value={address ? formatStreetLine(address) : missingAddressText}
        onPress={() => (hasNoAddress ? router.navigate('/addresses/new') : setIsPickerOpen(true))}
        className="mr-auto shrink"
      />
      <NotificationBell />
      <AddressPickerSheet visible={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </View>
  );
});

const CategoryChip = memo(function CategoryChip({
  category,
  isSelected,
  onChangeCategory,
}: CategoryChipProps): ReactNode {
  const { t } = useTranslation();
  // A mouse cannot drag the row sideways, and without icons every chip fits.
  const hasIcon = !useIsWide();
  return (
    <Chip
      variant="onBrand"
      icon={category && hasIcon ? CATEGORY_ICONS[category] : undefined}
      label={t(`home.categories.${category ?? 'all'}`)}
      selected={isSelected}
      onPress={() => onChangeCategory(isSelected ? undefined : category)}
    />
  );
});

export const HomeHeader = memo(function HomeHeader({
  searchText,
  category,
  onChangeSearchText,
  onChangeCategory,
}: HomeHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <GradientHeader>
      <LocationBar />
      <SearchPill
        variant="onBrand"
        accessibilityLabel={t('home.search')}
        value={searchText}
        onChangeText={onChangeSearchText}
      />
      <ChipRow>
        {[undefined, ...CATEGORIES].map((option) => (
          <CategoryChip
            key={option ?? 'all'}
            category={option}
            isSelected={option === category}
            onChangeCategory={onChangeCategory}
          />
        ))}
      </ChipRow>
    </GradientHeader>
  );
});
