import { CATEGORIES, type Category } from '@freguesia/core/categories';
import { LIMITS } from '@freguesia/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { PhoneField } from '@/components/form/PhoneField';
import { PhotoField } from '@/components/form/PhotoField';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { CATEGORY_ICONS } from '@/constants/category-icons';
import { useFormField } from '@/hooks/useFormField';

function CategoryField(): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<Category | null>('category');
  const label = t('businessEditor.identity.category');
  return (
    <View role="group" aria-label={label} className="gap-0.5">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            icon={CATEGORY_ICONS[category]}
            selected={category === value}
            onPress={() => setValue(category)}
          />
        ))}
      </View>
      <FieldError message={error && t('businessEditor.identity.categoryRequired')} />
    </View>
  );
}

export function IdentityFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('businessEditor.identity.title')}>
        <Field name="name" label={t('businessEditor.identity.name')} autoCapitalize="words" />
        <CategoryField />
        <PhoneField
          name="phone"
          label={t('businessEditor.identity.phone')}
          hint={t('businessEditor.identity.phoneHint')}
        />
        <Field
          name="description"
          label={t('businessEditor.identity.description')}
          multiline
          maxLength={LIMITS.descriptionLength}
        />
      </Card>
      <Card title={t('businessEditor.pictures.title')}>
        <PhotoField
          name="logo"
          label={t('businessEditor.pictures.logo')}
          hint={t('businessEditor.pictures.logoHint')}
        />
        <PhotoField
          name="cover"
          label={t('businessEditor.pictures.cover')}
          hint={t('businessEditor.pictures.coverHint')}
        />
      </Card>
    </>
  );
}
