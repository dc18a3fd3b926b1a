import type { ComponentProps, ReactNode } from 'react';
import { FiguresSkeleton } from '@/components/payouts/BalanceFigures';
import { QueryState } from '@/components/ui/QueryState';
import { useHasLoadFailed } from '@/hooks/useHasLoadFailed';
import type { PagedQuery } from '@/hooks/usePagedQuery';

type ListSummaryProps<Data> = ComponentProps<typeof QueryState<Data>> & { listQuery: PagedQuery<unknown> };

/** The figures above a list. When neither has loaded, only the list shows the error or offline state. */
export function ListSummary<Data>({ listQuery, ...props }: ListSummaryProps<Data>): ReactNode {
  const hasListFailed = useHasLoadFailed(listQuery);
  if (hasListFailed && props.query.data === undefined) return null;
  return <QueryState skeleton={<FiguresSkeleton />} {...props} />;
}
