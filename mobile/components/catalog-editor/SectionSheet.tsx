import type { Section } from '@freguesia/core/api/catalog';
import { sectionInputSchema } from '@freguesia/core/api/catalog-inputs';
import { FormikProvider } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Field } from '@/components/form/Field';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useForm } from '@/hooks/useForm';
import { useDeleteSection, useSaveSection } from '@/hooks/useSectionMutations';
import type { CatalogSection } from '@/lib/catalog-editor/catalog-updates';
import { confirm } from '@/lib/confirm';
import { showErrorToast } from '@/lib/toast';

interface SectionSheetProps {
  /** The section to rename or delete. Without it, the sheet creates one. */
  section?: CatalogSection;
  onSaved?: (section: Section) => void;
  onClose: () => void;
}

export function SectionSheet({ section, onSaved, onClose }: SectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const saveSection = useSaveSection(section?.id);
  const deleteSection = useDeleteSection();
  const form = useForm({
    initialValues: { name: section?.name ?? '' },
    schema: sectionInputSchema,
    onSubmit: async (input) => {
      const savedSection = await saveSection.mutateAsync(input);
      onSaved?.(savedSection);
      onClose();
    },
  });

  async function confirmDeletion({ id, name, items }: CatalogSection): Promise<void> {
    const isConfirmed = await confirm({
      title: t('catalogEditor.deleteNamed', { name }),
      message:
        items.length > 0 ? t('catalogEditor.sections.deleteWarning', { count: items.length }) : undefined,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteSection.mutate(id, { onSuccess: onClose, onError: showErrorToast });
  }

  return (
    <FormikProvider value={form}>
      <Sheet
        visible
        title={t(section ? 'catalogEditor.sections.edit' : 'catalogEditor.sections.new')}
        hasUnsavedChanges={form.dirty}
        onOpen={() => inputRef.current?.focus()}
        onClose={onClose}
        footer={<SubmitButton label={t('catalogEditor.sections.save')} />}
      >
        <Field
          ref={inputRef}
          name="name"
          label={t('catalogEditor.sections.name')}
          hint={t('catalogEditor.sections.nameHint')}
          submitOnEnter
        />
        {section && (
          <Button
            variant="text"
            size="small"
            icon={Trash}
            label={t('catalogEditor.sections.delete')}
            loading={deleteSection.isPending}
            onPress={() => confirmDeletion(section)}
          />
        )}
      </Sheet>
    </FormikProvider>
  );
}
