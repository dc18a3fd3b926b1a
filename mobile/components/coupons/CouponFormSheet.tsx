import type { Business } from '@freguesia/core/api/businesses';
import type { Coupon } from '@freguesia/core/api/coupons';
import { LIMITS } from '@freguesia/core/limits';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';
import { Field } from '@/components/form/Field';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { SwitchField } from '@/components/form/SwitchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSaveCoupon } from '@/hooks/useCoupons';
import { useForm } from '@/hooks/useForm';
import { COUPON_KINDS, couponFormSchema, toCouponFormValues, toCouponInput } from '@/lib/coupon-form';
import { showToast } from '@/lib/toast';

const DATE_MASK = [/\d/, /\d/, '/', /\d/, /\d/, '/', /\d/, /\d/, /\d/, /\d/];

interface CouponFormSheetProps {
  business: Business;
  /** Undefined creates a coupon. */
  coupon: Coupon | undefined;
  onClose: () => void;
}

/** A day or month of one digit is padded, so that a pasted "5/3/2027" keeps its meaning. */
function maskDate(text: string): string {
  return formatWithMask({ text: text.replace(/\b(\d)(?=\D)/g, '0$1'), mask: DATE_MASK }).masked;
}

function ConditionFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <Text role="heading" aria-level={3} variant="subheading">
          {t('coupons.form.conditions')}
        </Text>
        <Text variant="small">{t('coupons.form.conditionsHint')}</Text>
      </View>
      <MoneyField name="minOrderCents" label={t('coupons.form.minimum')} />
      <View className="flex-row gap-3">
        {(['startsAt', 'endsAt'] as const).map((name) => (
          <Field
            key={name}
            name={name}
            label={t(`coupons.form.${name}`)}
            placeholder={t('coupons.form.datePlaceholder')}
            inputMode="numeric"
            formatText={maskDate}
            className="flex-1"
          />
        ))}
      </View>
      <View className="flex-row gap-3">
        {(['maxUses', 'maxUsesPerCustomer'] as const).map((name) => (
          <NumberField
            key={name}
            name={name}
            label={t(`coupons.form.${name}`)}
            placeholder={t('coupons.form.noLimit')}
            className="flex-1"
          />
        ))}
      </View>
      <SwitchField
        name="firstOrderOnly"
        label={t('coupons.form.firstOrderOnly')}
        description={t('coupons.form.firstOrderOnlyHint')}
      />
    </>
  );
}

export function CouponFormSheet({ business, coupon, onClose }: CouponFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveCoupon = useSaveCoupon(business.id, coupon?.id);
  const form = useForm({
    initialValues: toCouponFormValues(coupon, business.timeZone),
    schema: couponFormSchema,
    toInput: (values) => toCouponInput(values, business.timeZone),
    errorFields: { coupon_code_taken: 'code' },
    onSubmit: async (input) => {
      await saveCoupon.mutateAsync(input);
      showToast(t('coupons.saved', { code: input.code }));
      onClose();
    },
  });
  const { kind } = form.values;
  return (
    <FormikProvider value={form}>
      <Sheet
        visible
        title={t(coupon ? 'coupons.edit' : 'coupons.create')}
        onClose={onClose}
        hasUnsavedChanges={form.dirty}
        footer={<SubmitButton label={t('coupons.form.save')} />}
      >
        <Field
          name="code"
          label={t('coupons.form.code')}
          hint={t('coupons.form.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={LIMITS.couponCodeLength}
        />
        <SegmentedControl
          accessibilityLabel={t('coupons.form.kind')}
          options={COUPON_KINDS.map((value) => ({ value, label: t(`coupons.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => form.setFieldValue('kind', value)}
        />
        {kind === 'amount' && <MoneyField name="amountOffCents" label={t('coupons.form.amount')} />}
        {kind === 'percent' && (
          <NumberField
            name="percentOff"
            label={t('coupons.form.percent')}
            trailing={<Text tone="muted">%</Text>}
          />
        )}
        <ConditionFields />
      </Sheet>
    </FormikProvider>
  );
}
