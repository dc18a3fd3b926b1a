import { MINUTE_MS } from '@freguesia/core/durations';
import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ItemSheet } from '@/components/item/ItemSheet';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useBusiness } from '@/hooks/useBusiness';
import { useCart } from '@/hooks/useCart';
import { useCatalog } from '@/hooks/useCatalog';
import { describeOpenStatus } from '@/lib/business-format';
import { addToCart } from '@/lib/cart/add-to-cart';
import { getApiError } from '@/lib/errors';
import { BusinessSkeleton, BusinessUnavailable } from './BusinessFallback';
import { BusinessHeader } from './BusinessHeader';
import { BusinessTabs } from './BusinessTabs';
import { CartBar } from './CartBar';

function BusinessPage({
  businessId,
  initialItemId,
}: {
  businessId: string;
  initialItemId?: string;
}): ReactNode {
  const isFocused = useIsFocused();
  const businessQuery = useBusiness(businessId, { refetchInterval: isFocused ? MINUTE_MS : undefined });
  const { data: catalog, error, refetch } = useCatalog(businessId);
  const catalogStatus = useMemo(() => ({ error, refetch }), [error, refetch]);
  const cart = useCart();
  const [typedText, setTypedText] = useState('');
  const [openItemId, setOpenItemId] = useState(initialItemId);
  const searchText = useDeferredValue(typedText.trim());
  const clearSearch = useCallback(() => setTypedText(''), []);

  // A cached copy can outlive the business.
  const isUnavailable = getApiError(businessQuery.error)?.code === 'not_found';
  const business = isUnavailable ? undefined : businessQuery.data;
  const openItem = openItemId
    ? catalog?.sections.flatMap((section) => section.items).find((item) => item.id === openItemId)
    : undefined;

  return (
    <Screen
      scroll={false}
      header={<BusinessHeader business={business} searchText={typedText} onChangeSearchText={setTypedText} />}
      footer={cart?.businessId === businessId && <CartBar cart={cart} />}
    >
      {isUnavailable && <BusinessUnavailable />}
      {!isUnavailable && !business && <QueryFallback query={businessQuery} skeleton={<BusinessSkeleton />} />}
      {business && (
        <BusinessTabs
          business={business}
          catalog={catalog}
          catalogStatus={catalogStatus}
          searchText={searchText}
          onClearSearch={clearSearch}
          onOpenItem={setOpenItemId}
        />
      )}
      {business && openItem && isFocused && (
        <ItemSheet
          item={openItem}
          disabledReason={business.isOpen ? undefined : describeOpenStatus(business)}
          onSubmit={async (selection) => {
            if (await addToCart(business, openItem, selection)) setOpenItemId(undefined);
          }}
          onClose={() => setOpenItemId(undefined)}
        />
      )}
    </Screen>
  );
}

/** `itemId`, as in a search result's link, opens that item's sheet. */
export function BusinessScreen(): ReactNode {
  const { id, itemId } = useLocalSearchParams<{ id: string; itemId?: string }>();
  // `id` comes from a link and goes into request paths.
  return <BusinessPage key={id} businessId={encodeURIComponent(id)} initialItemId={itemId} />;
}
