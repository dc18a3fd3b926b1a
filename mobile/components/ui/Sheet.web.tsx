import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useStore } from '@/hooks/useStore';
import { i18n } from '@/lib/i18n';
import { schedulePreload } from '@/lib/preload';
import { createStore } from '@/lib/store';
import { showToast } from '@/lib/toast';
import type { SheetProps } from './SheetModal';

// Not React.lazy, which suspends even for a loaded script and never retries a failed download.
const componentStore = createStore<ComponentType<SheetProps> | null>(null);

async function loadSheetModal(): Promise<void> {
  componentStore.set((await import('./SheetModal')).SheetModal);
}

schedulePreload(loadSheetModal);

/** Loads the sheet after the first screen: its animation libraries are a quarter of the app's script. */
export function Sheet(props: SheetProps): ReactNode {
  const SheetModal = useStore(componentStore);
  const { visible, onClose } = props;
  useEffect(() => {
    if (!visible || SheetModal) return;
    loadSheetModal().catch(() => {
      showToast(i18n.t('common.offlineError'), 'danger');
      onClose();
    });
  }, [visible, onClose, SheetModal]);
  return SheetModal && <SheetModal {...props} />;
}
