import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { downloadFile } from '@/lib/download-file';
import { showErrorToast } from '@/lib/toast';

interface DownloadCsvButtonProps {
  fileName: string;
  path: string;
  params?: object;
}

export function DownloadCsvButton({ fileName, path, params }: DownloadCsvButtonProps): ReactNode {
  const { t } = useTranslation();
  const download = useMutation({
    mutationFn: () => downloadFile(fileName, path, params),
    onError: showErrorToast,
  });
  return (
    <Button
      variant="outline"
      size="small"
      icon={Download}
      label={t('payouts.downloadCsv')}
      loading={download.isPending}
      onPress={download.mutate}
    />
  );
}
