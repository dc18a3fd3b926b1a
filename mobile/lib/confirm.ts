import { i18n } from './i18n';
import { createStore } from './store';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const confirmationStore = createStore<
  (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null
>(null);

/** Asks in a dialog. A question that is still open counts as declined. */
export function confirm(confirmation: Confirmation): Promise<boolean> {
  confirmationStore.get()?.resolve(false);
  return new Promise((resolve) => {
    confirmationStore.set({
      ...confirmation,
      resolve: (isConfirmed) => {
        confirmationStore.set(null);
        resolve(isConfirmed);
      },
    });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    destructive: true,
  });
}
