import { printAsync } from 'expo-print';
import type { SafeHtml } from './html';

/** iOS rejects with this code when the user closes the dialog without printing. */
const DIALOG_CLOSED_CODE = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog for a whole HTML document. `widthPoints` defaults to US Letter's. */
export async function printDocument(page: SafeHtml, widthPoints?: number): Promise<void> {
  try {
    await printAsync({ html: page.markup, width: widthPoints });
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && error.code === DIALOG_CLOSED_CODE)) throw error;
  }
}
