import { addressInputSchema, type Address } from '@freguesia/core/api/addresses';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Field } from '@/components/form/Field';
import { SubmitButton } from '@/components/form/SubmitButton';
import { BackHeader } from '@/components/ui/BackHeader';
import { Chip } from '@/components/ui/Chip';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAddresses, useDeliveryAddress, useSaveAddress } from '@/hooks/useAddresses';
import { useBusiness } from '@/hooks/useBusiness';
import { useForm } from '@/hooks/useForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useUser } from '@/hooks/useUser';
import { createEmptyAddress } from '@/lib/address-form';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { SUGGESTED_LABELS } from './address-labels';
import { AddressFields } from './AddressFields';
import { AddressFormSkeleton } from './AddressFormSkeleton';

const formSchema = z.object({ address: addressInputSchema });

function AddressForm({ address }: { address?: Address }): ReactNode {
  const { t } = useTranslation();
  const { cityId } = useUser();
  const { businessId } = useLocalSearchParams<{ businessId?: string }>();
  const { data: business } = useBusiness(businessId);
  const { selectAddress } = useDeliveryAddress();
  const saveAddress = useSaveAddress(address?.id);
  const form = useForm({
    initialValues: { address: address ?? createEmptyAddress(cityId ?? '') },
    schema: formSchema,
    onSubmit: async (values) => {
      const savedAddress = await saveAddress.mutateAsync(values.address);
      if (!address) selectAddress(savedAddress.id);
      showToast(t('addresses.saved'), 'success');
      allowLeaving();
      goBack('/addresses');
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <Screen
        background="white"
        header={
          <BackHeader
            title={t(address ? 'addresses.editTitle' : 'addresses.newTitle')}
            fallbackHref="/addresses"
          />
        }
        footer={<SubmitButton label={t('addresses.save')} />}
      >
        <AddressFields name="address" business={business} />
        <View className="gap-1">
          <Field name="address.label" label={t('addresses.fields.label')} />
          <View className="flex-row flex-wrap gap-x-2">
            {SUGGESTED_LABELS.map(({ textKey, icon }) => (
              <Chip
                key={textKey}
                icon={icon}
                label={t(textKey)}
                selected={form.values.address.label === t(textKey)}
                onPress={() => form.setFieldValue('address.label', t(textKey))}
              />
            ))}
          </View>
        </View>
      </Screen>
    </FormikProvider>
  );
}

export function NewAddressScreen(): ReactNode {
  return <AddressForm />;
}

export function EditAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const addresses = useAddresses();
  const address = addresses.data?.find((candidate) => candidate.id === id);
  if (address) return <AddressForm key={id} address={address} />;
  if (addresses.isSuccess && !addresses.isFetching) return <Redirect href="/addresses" />;
  return (
    <Screen
      background="white"
      header={<BackHeader title={t('addresses.editTitle')} fallbackHref="/addresses" />}
    >
      <QueryFallback query={addresses} skeleton={<AddressFormSkeleton />} />
    </Screen>
  );
}
