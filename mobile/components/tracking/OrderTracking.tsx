import type { Order } from '@freguesia/core/api/orders';
import { COMPLETED_STATUSES, findTransition, isFinalStatus } from '@freguesia/core/order-states';
import { formatPhone } from '@freguesia/core/phone';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapOpener } from '@/components/map/MapOpener';
import { FulfilmentAddressRow } from '@/components/orders/FulfilmentAddressRow';
import { ReorderButton } from '@/components/orders/ReorderButton';
import { AnsweredProblems, ReportProblem } from '@/components/problems/OrderProblems';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useBusiness } from '@/hooks/useBusiness';
import { callPhone } from '@/lib/external-links';
import { CancelOrderButton } from './CancelOrderButton';
import { OrderProgress } from './OrderProgress';
import { OrderReceipt } from './OrderReceipt';
import { OrderRefunds } from './OrderRefunds';
import { RatePrompt } from './RatePrompt';

function PickupAddressRow({ businessId }: { businessId: string }): ReactNode {
  const business = useBusiness(businessId).data;
  return (
    business && (
      <MapOpener position={business} label={business.name}>
        {(openMap) => <FulfilmentAddressRow mode="pickup" address={business.address} onPress={openMap} />}
      </MapOpener>
    )
  );
}

export function OrderTracking({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { business, addressSnapshot } = order;
  return (
    <>
      {COMPLETED_STATUSES.includes(order.status) && <RatePrompt order={order} />}
      <AnsweredProblems order={order} />
      <OrderProgress order={order} />
      <OrderRefunds order={order} />
      <Card padded={false} className="px-4 py-2">
        {order.mode === 'pickup' && <PickupAddressRow businessId={order.businessId} />}
        {addressSnapshot && <FulfilmentAddressRow mode="delivery" address={addressSnapshot} />}
        <ListRow
          icon={Phone}
          label={t('orders.tracking.call')}
          description={formatPhone(business.phone)}
          onPress={() => callPhone(business.phone)}
        />
      </Card>
      {findTransition(order, 'cancelled', 'customer') && <CancelOrderButton order={order} />}
      <OrderReceipt order={order} />
      {isFinalStatus(order.status) && <ReorderButton order={order} />}
      <ReportProblem order={order} />
    </>
  );
}
