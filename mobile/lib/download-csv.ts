import { api } from './api';
import { saveFile } from './save-file';

/** Decoding a response drops the byte order mark, without which Excel misreads accents. */
const BYTE_ORDER_MARK = '\ufeff';

export async function downloadCsv(name: string, path: string, params?: object): Promise<void> {
  const { data } = await api.get<string>(path, { params });
  await saveFile({ name, mimeType: 'text/csv', content: BYTE_ORDER_MARK + data.trimStart() });
}
