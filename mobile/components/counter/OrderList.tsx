import type { Business } from '@freguesia/core/api/businesses';
import type { Order } from '@freguesia/core/api/orders';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import type { BoardRow } from '@/lib/counter/board-rows';
import { IncomingOrderCard } from './IncomingOrderCard';
import { OrderCardsSkeleton } from './OrderCardsSkeleton';

/** The business whose orders are listed. Only its id is known until it has loaded. */
export type BoardBusiness = Pick<Business, 'id'> & Partial<Business>;

interface OrderListProps {
  business: BoardBusiness;
  query: PagedQuery<Order>;
  /** Shown in place of the query's items, once those have loaded. */
  rows: BoardRow[];
  empty: ReactNode;
}

export function OrderList({ business, query, rows, empty }: OrderListProps): ReactNode {
  function renderRow(row: BoardRow): ReactElement {
    return typeof row === 'string' ? (
      <Text role="heading" aria-level={2} variant="label" weight="semibold" className="px-1">
        {row}
      </Text>
    ) : (
      <IncomingOrderCard order={row} prepMinutes={business.prepMinutes} />
    );
  }

  return (
    <PagedList
      query={{ ...query, items: query.items && rows }}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      // The wrapper keeps the states at the top, so that they align across the board's columns.
      empty={<View>{empty}</View>}
      skeleton={<OrderCardsSkeleton />}
    />
  );
}
