import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useLegal } from '@/hooks/useLegal';

export function SuspensionNotice(): ReactNode {
  const { t } = useTranslation();
  const { data: legal } = useLegal();
  const contact = legal && t('businessEditor.suspension.contact', { contact: legal.contact });
  return (
    <View className="bg-page px-4 pt-3">
      <Notice
        tone="danger"
        title={t('businessEditor.suspension.title')}
        message={[t('businessEditor.suspension.message'), contact].filter(Boolean).join(' ')}
      />
    </View>
  );
}
