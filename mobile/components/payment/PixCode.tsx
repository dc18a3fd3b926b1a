import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { usePixCharge } from '@/hooks/useOrder';
import { showToast } from '@/lib/toast';

const QR_SIZE = 256;
const QR_QUIET_ZONE = 12;

const SKELETON = (
  <SkeletonGroup className="items-center gap-4">
    <Skeleton className="h-[52px] w-full rounded-full" />
    <Skeleton className="h-4 w-3/4 rounded-full" />
    <Skeleton className="h-52 w-52 rounded-card" />
  </SkeletonGroup>
);

/** Copy comes first: most people pay on the phone that shows the code, where they cannot scan it. */
export const PixCode = memo(function PixCode({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const charge = usePixCharge(orderId);

  async function copyCode(code: string): Promise<void> {
    if (await setStringAsync(code)) showToast(t('checkout.pix.copied'));
    else showToast(t('checkout.pix.copyFailed'), 'danger');
  }

  return (
    <Card>
      <QueryState query={charge} skeleton={SKELETON}>
        {({ code }) => (
          <>
            <Button icon={Copy} label={t('checkout.pix.copy')} onPress={() => copyCode(code)} />
            <Text variant="small" className="text-center">
              {t('checkout.pix.instructions')}
            </Text>
            <Divider />
            <View className="items-center">
              <Text variant="label" className="text-center">
                {t('checkout.pix.scan')}
              </Text>
              <View accessible role="img" aria-label={t('checkout.pix.qrCode')}>
                <QRCode value={code} size={QR_SIZE} quietZone={QR_QUIET_ZONE} />
              </View>
            </View>
            <Text selectable variant="caption" className="rounded-field bg-field p-3">
              {code}
            </Text>
          </>
        )}
      </QueryState>
    </Card>
  );
});
