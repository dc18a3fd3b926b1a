import type { BusinessRecord } from '@freguesia/core/api/operator';
import { formatPhone } from '@freguesia/core/phone';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { RowContent } from '@/components/ui/ListRow';
import { Photo } from '@/components/ui/Photo';
import { RECORD_ROW_CLASSES } from '@/components/ui/RecordRow';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { DirectoryList } from './DirectoryList';

function BusinessRow({ business }: { business: BusinessRecord }): ReactNode {
  const { t } = useTranslation();
  const description = business.isClosed
    ? t('operator.businesses.closed')
    : `${business.ownerName}\n${formatPhone(business.phone)}`;
  const status = business.isSuspended ? t('operator.suspended') : null;
  return (
    <Touchable
      accessibilityLabel={[business.name, description, status].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/operator/business/${business.id}`)}
      className={RECORD_ROW_CLASSES}
    >
      <Photo
        url={business.logoUrl}
        accessibilityLabel={null}
        fallbackIcon={Store}
        className="h-12 w-12 rounded-card"
      />
      <RowContent label={business.name} description={description} />
      {status ? <Badge tone="danger" label={status} /> : null}
      <ChevronRight size={20} color={colors.outline} />
    </Touchable>
  );
}

function renderBusiness(business: BusinessRecord): ReactElement {
  return <BusinessRow business={business} />;
}

export function BusinessesScreen(): ReactNode {
  return <DirectoryList name="businesses" renderItem={renderBusiness} />;
}
