import { LIMITS } from '@freguesia/core/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/constants/theme';
import { IconButton } from './IconButton';

interface SearchPillProps extends TextInputProps {
  /** Also the placeholder, unless one is given. */
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
  variant?: 'default' | 'onBrand';
}

export const SearchPill = memo(function SearchPill({
  accessibilityLabel,
  variant = 'default',
  className = '',
  ...props
}: SearchPillProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2 rounded-full border bg-white pl-4 pr-1 web:focus-within:border-brand ${variant === 'onBrand' ? 'border-white' : 'border-outline'} ${className}`}
    >
      <Search size={20} color={colors.brand} />
      <TextInput
        role="searchbox"
        aria-label={accessibilityLabel}
        placeholder={accessibilityLabel}
        placeholderTextColor={colors.outline}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchQueryLength}
        maxFontSizeMultiplier={1.5}
        className="min-h-11 min-w-0 flex-1 font-normal text-[16px] text-ink web:text-ellipsis web:outline-none"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          color={colors.muted}
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
});
