import type { ImportOptions, ImportReport } from '@freguesia/core/api/catalog-import';
import { MINUTE_MS } from '@freguesia/core/durations';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/lib/api';
import { getApiError } from '@/lib/errors';
import { createFileForm, type LocalFile } from '@/lib/file-form';
import { downloadFile } from '@/lib/download-file';
import { i18n } from '@/lib/i18n';
import { showErrorToast } from '@/lib/toast';
import { useMyCatalogCache } from './useMyCatalog';
import { useMembership } from './useMyBusiness';

const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

async function postImport(
  businessId: string,
  file: LocalFile,
  options: ImportOptions,
  preview: boolean,
): Promise<ImportReport> {
  const form = await createFileForm(file);
  form.append('options', JSON.stringify(options));
  const config = { params: { preview }, timeout: TRANSFER_TIMEOUT_MS };
  return (await api.postForm<ImportReport>(`/businesses/${businessId}/catalog/import`, form, config)).data;
}

/** What importing `file` would do. A file with problems gives a report too. */
export function useImportPreview(file: LocalFile, options: ImportOptions): UseQueryResult<ImportReport> {
  const { businessId } = useMembership();
  return useQuery({
    queryKey: ['catalog-import-preview', businessId, file, options],
    queryFn: () =>
      postImport(businessId, file, options, true).catch((error: unknown) => {
        const apiError = getApiError(error);
        if (apiError?.code !== 'import_failed') throw error;
        return apiError as unknown as ImportReport;
      }),
    placeholderData: keepPreviousData,
    // Each fetch uploads the file again.
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}

export function useApplyImport(file: LocalFile): UseMutationResult<ImportReport, Error, ImportOptions> {
  const { businessId, refetchCatalog } = useMyCatalogCache();
  return useMutation({
    mutationFn: (options) => postImport(businessId, file, options, false),
    onError: (error) => showErrorToast(error),
    onSuccess: refetchCatalog,
  });
}

export function useExportCatalog(): UseMutationResult<void, Error, 'csv' | 'xlsx'> {
  const { businessId } = useMembership();
  return useMutation({
    mutationFn: (format) =>
      downloadFile(
        `${i18n.t('catalogImport.exportFileName')}.${format}`,
        `/businesses/${businessId}/catalog/export`,
        { format },
      ),
    onError: (error) => showErrorToast(error),
  });
}
