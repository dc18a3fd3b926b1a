import type { Legal } from '@freguesia/core/api/config';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchJson } from '@/lib/api';

export const LEGAL_DOCUMENTS = ['terms', 'privacy', 'contact'] as const;

export function useLegal(): UseQueryResult<Legal> {
  return useQuery({ queryKey: ['legal'], queryFn: () => fetchJson<Legal>('/legal') });
}
