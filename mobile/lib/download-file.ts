import { MINUTE_MS } from '@freguesia/core/durations';
import { api } from './api';
import { saveFile } from './save-file';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Saves the bytes as sent. Decoding a CSV as text would drop the byte order mark that Excel needs. */
export async function downloadFile(name: string, path: string, params?: object): Promise<void> {
  const { data, headers } = await api.get<ArrayBuffer>(path, {
    params,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const [mimeType = ''] = String(headers['content-type']).split(';');
  await saveFile({ name, mimeType, content: data });
}
