import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextLink } from '@/components/ui/TextLink';
import { LEGAL_DOCUMENTS } from '@/hooks/useLegal';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5 px-4 py-2">
      {LEGAL_DOCUMENTS.map((name) => (
        <TextLink key={name} subtle label={t(`legal.${name}`)} href={`/legal/${name}`} />
      ))}
    </View>
  );
}
