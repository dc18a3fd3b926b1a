import type { Item, Section } from '@freguesia/core/api/catalog';
import { itemInputSchema, type ItemInput } from '@freguesia/core/api/catalog-inputs';
import { LIMITS } from '@freguesia/core/limits';
import { FormikProvider } from 'formik';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { PhotoField } from '@/components/form/PhotoField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { BackHeader } from '@/components/ui/BackHeader';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useForm } from '@/hooks/useForm';
import { useSaveItem } from '@/hooks/useItemMutations';
import { useIsUploadingPhoto } from '@/hooks/usePhotoUpload';
import { useSavedValuesSync } from '@/hooks/useSavedValuesSync';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { createNewItemValues, toItemInput, toItemValues } from '@/lib/catalog-editor/item-form';
import { pickChangedFields } from '@/lib/form-values';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { ItemHeaderActions } from './ItemHeaderActions';
import { OptionGroupsField } from './OptionGroupsField';
import { SectionField } from './SectionField';

function ItemFields({ sections }: { sections: Section[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-4 wide:flex-row">
      <View className="wide:flex-1">
        <Card>
          <PhotoField
            name="photo"
            label={t('catalogEditor.item.photo')}
            hint={t('catalogEditor.item.photoHint')}
          />
          <Field name="name" label={t('catalogEditor.item.name')} />
          <MoneyField name="priceCents" label={t('catalogEditor.item.price')} />
          <SectionField sections={sections} />
          <Field
            name="description"
            label={t('catalogEditor.item.description')}
            multiline
            maxLength={LIMITS.descriptionLength}
          />
        </Card>
      </View>
      <View className="gap-4 wide:flex-1">
        <OptionGroupsField />
        <Card title={t('catalogEditor.item.inventory')}>
          <NumberField
            name="stock"
            label={t('catalogEditor.stock.label')}
            hint={t('catalogEditor.stock.hint')}
          />
          <Field
            name="code"
            label={t('catalogEditor.item.code')}
            hint={t('catalogEditor.item.codeHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      </View>
    </View>
  );
}

interface ItemFormProps {
  sections: Section[];
  /** Undefined for a new item, which starts in `initialSectionId`. */
  item: Item | undefined;
  initialSectionId: string | null;
}

export function ItemForm({ sections, item, initialSectionId }: ItemFormProps): ReactNode {
  const { t } = useTranslation();
  const saveItem = useSaveItem(item?.id);
  const isUploadingPhoto = useIsUploadingPhoto();
  const savedValues = useMemo(
    () => (item ? toItemValues(item) : createNewItemValues(initialSectionId)),
    [item, initialSectionId],
  );
  const form = useForm({
    initialValues: savedValues,
    schema: itemInputSchema,
    toInput: toItemInput,
    errorFields: { item_code_taken: 'code' },
    onSubmit: submitItem,
  });
  useSavedValuesSync(form, savedValues);
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  async function submitItem(input: ItemInput): Promise<void> {
    await saveItem.mutateAsync(
      item ? pickChangedFields(input, toItemInput(form.values), toItemInput(form.initialValues)) : input,
    );
    allowLeaving();
    showToast(t('catalogEditor.item.saved'), 'success');
    goBack('/merchant/catalog');
  }

  return (
    <FormikProvider value={form}>
      <Screen
        width="wide"
        header={
          <BackHeader
            title={t(item ? 'catalogEditor.item.edit' : 'catalogEditor.item.new')}
            fallbackHref="/merchant/catalog"
            trailing={
              item && (
                <ItemHeaderActions item={item} hasUnsavedChanges={form.dirty} allowLeaving={allowLeaving} />
              )
            }
          />
        }
        footer={
          <SubmitButton
            label={t('catalogEditor.item.save')}
            disabled={isUploadingPhoto}
            className="wide:w-80 wide:self-end"
          />
        }
      >
        <ItemFields sections={sections} />
      </Screen>
    </FormikProvider>
  );
}
