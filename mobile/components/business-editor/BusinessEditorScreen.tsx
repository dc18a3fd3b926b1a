import { businessInputSchema, type BusinessInput } from '@freguesia/core/api/business-inputs';
import type { Business } from '@freguesia/core/api/businesses';
import { FormikProvider } from 'formik';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitButton } from '@/components/form/SubmitButton';
import { PayoutKeyCard } from '@/components/payouts/PayoutKeyCard';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useUpdateBusiness } from '@/hooks/useBusinessMutations';
import { useForm } from '@/hooks/useForm';
import { useMyBusiness } from '@/hooks/useMyBusiness';
import { useIsUploadingPhoto } from '@/hooks/usePhotoUpload';
import { useSavedValuesSync } from '@/hooks/useSavedValuesSync';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { toBusinessInput, toBusinessValues } from '@/lib/business-editor/business-form';
import { pickChangedFields } from '@/lib/form-values';
import { showToast } from '@/lib/toast';
import { HoursFields } from './HoursFields';
import { IdentityFields } from './IdentityFields';
import { LegalFields } from './LegalFields';
import { LocationFields } from './LocationFields';
import { OrderingFields } from './OrderingFields';
import { ShareCard } from './ShareCard';

function BusinessForm({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const updateBusiness = useUpdateBusiness(business.id);
  const isUploadingPhoto = useIsUploadingPhoto();
  const savedValues = useMemo(() => toBusinessValues(business), [business]);
  const form = useForm({
    initialValues: savedValues,
    schema: businessInputSchema,
    toInput: toBusinessInput,
    onSubmit: saveChanges,
  });
  useSavedValuesSync(form, savedValues);
  useUnsavedChangesGuard(form.dirty, form.resetForm);

  async function saveChanges(input: BusinessInput): Promise<void> {
    const patch = pickChangedFields(input, toBusinessInput(form.values), toBusinessInput(form.initialValues));
    form.resetForm({ values: toBusinessValues(await updateBusiness.mutateAsync(patch)) });
    showToast(t('common.saved'), 'success');
  }

  return (
    <FormikProvider value={form}>
      <Screen
        width="wide"
        footer={
          form.dirty && (
            <SubmitButton
              label={t('businessEditor.save')}
              disabled={isUploadingPhoto}
              className="wide:w-80 wide:self-end"
            />
          )
        }
      >
        <View className="gap-4 wide:flex-row">
          <View className="gap-4 wide:flex-1">
            <ShareCard business={business} />
            <IdentityFields />
            <LocationFields />
          </View>
          <View className="gap-4 wide:flex-1">
            <HoursFields />
            <OrderingFields />
            <LegalFields />
            <PayoutKeyCard />
          </View>
        </View>
      </Screen>
    </FormikProvider>
  );
}

export function BusinessEditorScreen(): ReactNode {
  const query = useMyBusiness();
  if (query.data) return <BusinessForm key={query.data.id} business={query.data} />;
  return (
    <Screen width="wide">
      <QueryFallback query={query} skeleton={<CardsSkeleton variant="form" />} />
    </Screen>
  );
}
