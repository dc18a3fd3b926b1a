import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { Logo } from '@/components/ui/Logo';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

interface AuthScreenProps {
  title: string;
  onBack?: () => void;
  children: ReactNode;
}

/** The logo on crimson above a white sheet; the logo's area gives way on a short screen. */
export function AuthScreen({ title, onBack, children }: AuthScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <BrandGradient className="flex-1" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <KeyboardSafeView className="flex-1">
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow wide:justify-center wide:pb-12"
        >
          <View className="max-h-56 grow-[4] items-center justify-center gap-1 px-6 py-5 wide:grow-0 wide:py-8">
            <View className="flex-row items-center gap-2">
              <Logo size={52} color={colors.white} />
              <Text variant="figure" tone="white" maxFontSizeMultiplier={1}>
                {t('common.appName')}
              </Text>
            </View>
            <Text variant="small" tone="white" maxFontSizeMultiplier={1.4} className="text-center">
              {t('auth.tagline')}
            </Text>
          </View>
          <View className="w-full grow self-center wide:max-w-form wide:grow-0">
            <OfflineBanner />
            <View
              className="grow rounded-t-sheet bg-white wide:rounded-b-sheet"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="w-full max-w-form grow gap-4 self-center px-6 pt-5">
                <View className="min-h-11 flex-row items-center">
                  {onBack && (
                    <IconButton
                      icon={ArrowLeft}
                      accessibilityLabel={t('common.back')}
                      onPress={() => onBack()}
                      className="-ml-3"
                    />
                  )}
                  <Text role="heading" variant="title" className="flex-1">
                    {title}
                  </Text>
                </View>
                {children}
              </View>
              <LegalLinks />
            </View>
          </View>
        </ScrollView>
      </KeyboardSafeView>
    </BrandGradient>
  );
}
