import type { Business } from '@freguesia/core/api/businesses';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useShareBusiness } from '@/hooks/useShareBusiness';
import { renderPoster } from '@/lib/business-editor/poster';
import { printDocument } from '@/lib/print';
import { showErrorToast } from '@/lib/toast';

export const ShareCard = memo(function ShareCard({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { link, share } = useShareBusiness(business);
  if (!link) return null;
  return (
    <Card variant="panel">
      <View className="flex-row items-center gap-3">
        <View aria-hidden className="rounded-field bg-white p-2">
          <QRCode value={link} size={72} ecl="L" color={colors.ink} />
        </View>
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="subheading">
            {t('businessEditor.share.title')}
          </Text>
          <Text variant="small">{t('businessEditor.share.hint')}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          size="small"
          icon={Share2}
          label={t('businessEditor.share.send')}
          onPress={share}
          className="grow"
        />
        <Button
          variant="outline"
          size="small"
          icon={Printer}
          label={t('businessEditor.share.print')}
          onPress={() => renderPoster(business, link).then(printDocument).catch(showErrorToast)}
          className="grow"
        />
      </View>
    </Card>
  );
});
