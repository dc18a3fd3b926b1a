import { businessInputSchema } from '@freguesia/core/api/business-inputs';
import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { SubmitButton } from '@/components/form/SubmitButton';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { useCreateBusiness } from '@/hooks/useBusinessMutations';
import { useForm } from '@/hooks/useForm';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsUploadingPhoto } from '@/hooks/usePhotoUpload';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useUser } from '@/hooks/useUser';
import {
  createNewBusinessValues,
  toBusinessInput,
  type BusinessFormValues,
} from '@/lib/business-editor/business-form';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { PARSE_OPTIONS } from '@/lib/validation';
import { HoursFields } from './HoursFields';
import { IdentityFields } from './IdentityFields';
import { LocationFields } from './LocationFields';
import { OrderingFields } from './OrderingFields';
import { StepIndicator } from './StepIndicator';

const STEP_NAMES = ['identity', 'location', 'service'] as const;
/** The last step has no entry: it validates the whole business. */
const STEP_SCHEMAS = [
  businessInputSchema.pick({ name: true, category: true, phone: true, description: true }),
  businessInputSchema.pick({ address: true }),
];

export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const createBusiness = useCreateBusiness();
  const isUploadingPhoto = useIsUploadingPhoto();
  const scrollRef = useRef<ScrollView>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === STEP_NAMES.length - 1;
  const form = useForm<BusinessFormValues, unknown>({
    initialValues: createNewBusinessValues(user),
    schema: STEP_SCHEMAS[stepIndex] ?? businessInputSchema,
    toInput: toBusinessInput,
    onSubmit: isLastStep ? finishSetup : openNextStep,
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);
  useHardwareBack(openPreviousStep);

  function openPreviousStep(): void {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else goBack();
  }

  function openNextStep(): void {
    // Fields show errors once `submitCount` is positive, and the next step has not been submitted yet.
    form.setFormikState((state) => ({ ...state, submitCount: 0 }));
    setStepIndex(stepIndex + 1);
  }

  async function finishSetup(): Promise<void> {
    await createBusiness.mutateAsync(businessInputSchema.parse(toBusinessInput(form.values), PARSE_OPTIONS));
    allowLeaving();
    showToast(t('businessEditor.setup.created'), 'success');
    router.replace('/merchant/catalog');
  }

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  return (
    <FormikProvider value={form}>
      <Screen
        scrollRef={scrollRef}
        header={
          <BackHeader
            title={t('businessEditor.setup.title')}
            subtitle={t('businessEditor.setup.progress', { number: stepIndex + 1, total: STEP_NAMES.length })}
            onBack={openPreviousStep}
          />
        }
        footer={
          <SubmitButton
            label={t(isLastStep ? 'businessEditor.setup.submit' : 'common.continue')}
            disabled={isUploadingPhoto}
          />
        }
      >
        <StepIndicator
          labels={STEP_NAMES.map((name) => t(`businessEditor.setup.steps.${name}`))}
          currentIndex={stepIndex}
        />
        {stepIndex === 0 && <IdentityFields />}
        {stepIndex === 1 && <LocationFields />}
        {isLastStep && <HoursFields />}
        {isLastStep && <OrderingFields />}
      </Screen>
    </FormikProvider>
  );
}
