import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SavedFile {
  name: string;
  mimeType: string;
  content: string | ArrayBuffer;
}

/** Opens the share sheet, where the user saves or sends the file. */
export async function saveFile({ name, mimeType, content }: SavedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
