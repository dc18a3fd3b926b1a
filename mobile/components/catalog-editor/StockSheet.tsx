import type { Item } from '@freguesia/core/api/catalog';
import { itemPatchSchema } from '@freguesia/core/api/catalog-inputs';
import { FormikProvider } from 'formik';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { NumberField } from '@/components/form/NumberField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/ui/Sheet';
import { useForm } from '@/hooks/useForm';
import { useSaveItem } from '@/hooks/useItemMutations';

export function StockSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const saveItem = useSaveItem(item.id);
  const [initialStock] = useState(item.stock);
  const form = useForm({
    initialValues: { stock: initialStock },
    schema: itemPatchSchema,
    onSubmit: async (patch) => {
      // Sending an untouched count would undo the reservations made since it was read.
      if (patch.stock !== initialStock) await saveItem.mutateAsync(patch);
      onClose();
    },
  });
  return (
    <FormikProvider value={form}>
      <Sheet
        visible
        title={item.name}
        hasUnsavedChanges={form.dirty}
        onOpen={() => inputRef.current?.focus()}
        onClose={onClose}
        footer={<SubmitButton label={t('common.save')} />}
      >
        <NumberField
          ref={inputRef}
          name="stock"
          label={t('catalogEditor.stock.label')}
          hint={t('catalogEditor.stock.hint')}
          selectTextOnFocus
          onSubmitEditing={form.submitForm}
        />
      </Sheet>
    </FormikProvider>
  );
}
