import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/form/EmailField';
import { Field } from '@/components/form/Field';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function LegalFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('businessEditor.legal.title')}>
      <Text variant="small">{t('businessEditor.legal.hint')}</Text>
      <Field name="legalName" label={t('businessEditor.legal.name')} autoCapitalize="words" />
      {/* A CNPJ may contain letters, so this field needs the full keyboard. */}
      <Field
        name="taxId"
        label={t('businessEditor.legal.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <EmailField name="contactEmail" label={t('businessEditor.legal.email')} />
    </Card>
  );
}
