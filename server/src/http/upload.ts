import { z } from 'zod';

/** A file field of a multipart body. */
export const uploadedFileSchema = z
  .instanceof(File, { message: 'Expected an uploaded file' })
  .meta({ type: 'string', format: 'binary' });
