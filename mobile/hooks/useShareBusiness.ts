import { useTranslation } from 'react-i18next';
import { shareLink } from '@/lib/share-link';
import { showErrorToast, showToast } from '@/lib/toast';
import { useConfig } from './useConfig';

interface BusinessSharing {
  /** Undefined until the server's settings have loaded once. */
  link: string | undefined;
  share: () => void;
}

export function useShareBusiness({ id, name }: { id: string; name: string }): BusinessSharing {
  const { t } = useTranslation();
  const appUrl = useConfig().data?.appUrl;
  const link = appUrl && `${appUrl}/business/${id}`;
  return {
    link,
    share: () => {
      if (link) shareLink(t('business.shareText', { name }), link).catch(showErrorToast);
      else showToast(t('common.offlineError'), 'danger');
    },
  };
}
