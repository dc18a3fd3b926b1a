import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/lib/navigation';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { IconButton } from './IconButton';

interface BackHeaderProps extends Omit<HeaderBarProps, 'leading'> {
  /** Where Back leads when the screen was opened by a link. Defaults to Home. */
  fallbackHref?: Href;
  /** Replaces the navigation, such as to return to a form's previous step. */
  onBack?: () => void;
}

export function BackHeader({
  fallbackHref,
  onBack = () => goBack(fallbackHref),
  ...props
}: BackHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBar
      leading={<IconButton icon={ArrowLeft} accessibilityLabel={t('common.back')} onPress={() => onBack()} />}
      {...props}
    />
  );
}
