import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '@/hooks/useStore';
import { confirmationStore } from '@/lib/confirm';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Shows the question asked through `confirm`. */
export function ConfirmDialog(): ReactNode {
  const { t } = useTranslation();
  const confirmation = useStore(confirmationStore);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, resolve } = confirmation;
  return (
    <Dialog title={title} message={message} onClose={() => resolve(false)}>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => resolve(true)}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={() => resolve(false)} />
    </Dialog>
  );
}
