import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { colors, shadows } from '@/constants/theme';
import { useFavoriteToggle } from '@/hooks/useFavorites';

interface FavoriteButtonProps {
  business: { id: string; name: string };
  /** The state that the server last confirmed. */
  isSaved: boolean;
}

/** The heart in the top right corner of a cover. */
export function FavoriteButton({ business, isSaved }: FavoriteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isFavorite, toggle } = useFavoriteToggle(business.id, isSaved);
  return (
    <View className="absolute right-2 top-2 rounded-full bg-white" style={shadows.card}>
      <IconButton
        icon={Heart}
        color={colors.brand}
        filled={isFavorite}
        accessibilityLabel={t(isFavorite ? 'favorites.remove' : 'favorites.add', { name: business.name })}
        onPress={toggle}
      />
    </View>
  );
}
