import { optionGroupInputSchema, type OptionGroupInput } from '@freguesia/core/api/catalog-inputs';
import { LIMITS } from '@freguesia/core/limits';
import { GROUP_PRICINGS, type GroupPricing } from '@freguesia/core/pricing';
import { FormikProvider } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { RepeatedFields } from '@/components/form/RepeatedFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/Choice';
import { Divider } from '@/components/ui/Divider';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useFormField } from '@/hooks/useFormField';

interface ChoiceValues {
  id?: string;
  name: string;
  extraCents: number | null;
}

type GroupValues = Omit<OptionGroupInput, 'choices'> & { choices: ChoiceValues[] };

const EMPTY_CHOICE: ChoiceValues = { name: '', extraCents: null };
const EMPTY_GROUP: GroupValues = { name: '', min: 0, max: 1, pricing: 'sum', choices: [EMPTY_CHOICE] };

function toGroupInput({ choices, ...group }: GroupValues): unknown {
  return { ...group, choices: choices.map((choice) => ({ ...choice, extraCents: choice.extraCents ?? 0 })) };
}

function PricingField(): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<GroupPricing>('pricing');
  return (
    <View role="radiogroup" aria-label={t('catalogEditor.groups.pricing')}>
      <Text variant="label">{t('catalogEditor.groups.pricing')}</Text>
      {GROUP_PRICINGS.map((pricing) => (
        <ChoiceRow
          key={pricing}
          label={t(`catalogEditor.groups.pricings.${pricing}`)}
          description={t(`catalogEditor.groups.pricingExamples.${pricing}`)}
          selected={pricing === value}
          onPress={() => setValue(pricing)}
        />
      ))}
    </View>
  );
}

interface OptionGroupSheetProps {
  /** Undefined for a new group. */
  group: OptionGroupInput | undefined;
  onApply: (group: OptionGroupInput) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function OptionGroupSheet({ group, onApply, onRemove, onClose }: OptionGroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<GroupValues, OptionGroupInput>({
    initialValues: group ?? EMPTY_GROUP,
    schema: optionGroupInputSchema,
    toInput: toGroupInput,
    onSubmit: onApply,
  });
  return (
    <FormikProvider value={form}>
      <Sheet
        visible
        fullHeight
        title={t('catalogEditor.groups.sheetTitle')}
        hasUnsavedChanges={form.dirty}
        onClose={onClose}
        footer={<SubmitButton label={t('catalogEditor.groups.apply')} />}
      >
        <Field
          name="name"
          label={t('catalogEditor.groups.name')}
          placeholder={t('catalogEditor.groups.namePlaceholder')}
        />
        <View className="flex-row gap-3">
          <NumberField
            name="min"
            label={t('catalogEditor.groups.min')}
            hint={t('catalogEditor.groups.minHint')}
            selectTextOnFocus
            className="flex-1"
          />
          <NumberField
            name="max"
            label={t('catalogEditor.groups.max')}
            hint={t('catalogEditor.groups.maxHint')}
            selectTextOnFocus
            className="flex-1"
          />
        </View>
        {form.values.max > 1 && <PricingField />}
        <Divider />
        <RepeatedFields
          name="choices"
          emptyRow={EMPTY_CHOICE}
          minCount={1}
          maxCount={LIMITS.choicesPerGroup}
          addLabel={t('catalogEditor.groups.addChoice')}
          getRowLabel={(number) => t('catalogEditor.groups.choice', { number })}
        >
          {(path) => (
            <>
              <Field name={`${path}.name`} label={t('catalogEditor.groups.choiceName')} className="flex-1" />
              <MoneyField
                name={`${path}.extraCents`}
                label={t('catalogEditor.groups.choicePrice')}
                className="w-28"
              />
            </>
          )}
        </RepeatedFields>
        {group && (
          <Button
            variant="text"
            size="small"
            icon={Trash}
            label={t('catalogEditor.groups.remove')}
            onPress={onRemove}
          />
        )}
      </Sheet>
    </FormikProvider>
  );
}
