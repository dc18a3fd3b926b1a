import { i18n } from './i18n';
import { showToast } from './toast';

/** Opens the browser's share sheet, or copies the link where there is none. */
export async function shareLink(text: string, url: string): Promise<void> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    showToast(i18n.t('business.linkCopied'), 'success');
    return;
  }
  await navigator.share({ text, url }).catch((error: DOMException) => {
    // Closing the share sheet rejects with AbortError.
    if (error.name !== 'AbortError') throw error;
  });
}
