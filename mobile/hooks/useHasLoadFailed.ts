import { useIsOnline } from './useIsOnline';
import type { PagedQuery } from './usePagedQuery';

/** True when a list shows its error or offline state in place of items. */
export function useHasLoadFailed(query: PagedQuery<unknown>): boolean {
  const isOnline = useIsOnline();
  return !query.items && (!isOnline || Boolean(query.error));
}
