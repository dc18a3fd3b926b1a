import type { LocalFile } from './file-form';

/** Builds a multipart body with the field `file`. In a browser `uri` is a `blob:` or `data:` URL. */
export async function createFileForm({ uri, name }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}
