import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { VerificationOffer } from '@/components/auth/VerificationOffer';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCityList } from '@/hooks/useCityList';
import { useUpdateUser, useUser } from '@/hooks/useUser';
import { signOut } from '@/lib/auth';
import { formatCity } from '@/lib/format';
import { requestPosition } from '@/lib/location';
import { goBack } from '@/lib/navigation';
import { showErrorToast } from '@/lib/toast';
import { CitySearchSheet } from './CitySearchSheet';
import { LocationNotice } from './LocationNotice';
import { NearbyCitiesSheet } from './NearbyCitiesSheet';
import { ServedCities } from './ServedCities';
import { StreetIllustration } from './StreetIllustration';

const ILLUSTRATION_HEIGHT_RATIO = 0.18;

function CityHeader(): ReactNode {
  const { t } = useTranslation();
  const { name, city } = useUser();
  if (city) return <BackHeader title={t('city.change')} subtitle={formatCity(city)} />;
  return (
    <HeaderBar
      title={t('city.greeting', { name: name.split(' ')[0] })}
      trailing={<Button variant="text" size="small" label={t('profile.signOut')} onPress={signOut} />}
    />
  );
}

function CityIntroduction(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View className="gap-1">
      <StreetIllustration height={height * ILLUSTRATION_HEIGHT_RATIO} />
      <Text role="heading" aria-level={2} variant="title" className="mt-3 text-center">
        {t('city.titleStart')}{' '}
        <Text variant="title" tone="brand">
          {t('city.titleEnd')}
        </Text>
      </Text>
      <Text tone="muted" className="text-center">
        {t('city.subtitle')}
      </Text>
    </View>
  );
}

export function CityScreen(): ReactNode {
  const { t } = useTranslation();
  const isFirstRun = useUser().cityId === null;
  const updateUser = useUpdateUser();
  const detection = useMutation({ mutationFn: () => requestPosition() });
  // Starts loading the list before a sheet needs it.
  useCityList();
  const [isSearching, setIsSearching] = useState(false);

  function selectCity(cityId: string): void {
    setIsSearching(false);
    detection.reset();
    // After the first choice, usePendingLink navigates.
    updateUser.mutate({ cityId }, { onSuccess: () => !isFirstRun && goBack(), onError: showErrorToast });
  }

  return (
    <Screen background="white" width="form" header={<CityHeader />}>
      <CityIntroduction />
      <View className="gap-3">
        <Button
          icon={LocateFixed}
          label={t(updateUser.isPending ? 'city.saving' : 'city.detect')}
          loading={detection.isPending || updateUser.isPending}
          onPress={() => detection.mutate()}
        />
        {detection.data && detection.data.status !== 'found' && (
          <LocationNotice status={detection.data.status} />
        )}
        <Button
          icon={Search}
          variant="outline"
          label={t('city.search')}
          onPress={() => setIsSearching(true)}
        />
      </View>
      <ServedCities onSelect={selectCity} />
      {isFirstRun && <VerificationOffer />}
      {isSearching && <CitySearchSheet onSelect={selectCity} onClose={() => setIsSearching(false)} />}
      {!isSearching && detection.data?.status === 'found' && (
        <NearbyCitiesSheet
          position={detection.data.position}
          onSelect={selectCity}
          onClose={detection.reset}
        />
      )}
    </Screen>
  );
}
