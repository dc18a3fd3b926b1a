export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Builds a multipart body with the field `file`. React Native streams the file from its URI. */
export async function createFileForm({ uri, name, mimeType }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name, type: mimeType } as unknown as Blob);
  return form;
}
