import { MINUTE_MS } from '@freguesia/core/durations';
import type { SavedFile } from './save-file';

/** Downloads the file. */
export async function saveFile({ name, mimeType, content }: SavedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari reads the blob only after the user accepts the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
