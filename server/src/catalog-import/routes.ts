import { z } from 'zod';
import { importOptionsSchema, importReportSchema } from '@freguesia/core/api/catalog-import';
import { idParamsSchema } from '@freguesia/core/api/fields';
import { IMPORT_LIMITS } from '@freguesia/core/catalog-import';
import { defineRoute, type Route } from '../http/route';
import { uploadedFileSchema } from '../http/upload';
import { exportCatalog } from './export-catalog';
import { importCatalog } from './import-catalog';

const MULTIPART_OVERHEAD_BYTES = 4096;

/** A multipart field is text, so the options arrive as JSON. */
const optionsFieldSchema = z
  .string()
  .max(1000)
  .default('{}')
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue({ code: 'custom', message: 'Expected JSON' });
      return z.NEVER;
    }
  })
  .pipe(importOptionsSchema);

export const catalogImportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/businesses/:id/catalog/import',
    summary: 'Create and update items from a CSV or XLSX file',
    access: 'user',
    params: idParamsSchema,
    query: z.object({ preview: z.stringbool().default(false) }),
    body: z.object({ file: uploadedFileSchema, options: optionsFieldSchema }),
    bodyFormat: 'multipart',
    maxBodyBytes: IMPORT_LIMITS.fileBytes + MULTIPART_OVERHEAD_BYTES,
    response: importReportSchema,
    handle: ({ context, user, params, query, body }) =>
      importCatalog(context, user, { ...body, businessId: params.id, isPreview: query.preview }),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/catalog/export',
    summary: 'Download the items as a file that can be imported again',
    access: 'user',
    params: idParamsSchema,
    query: z.object({ format: z.enum(['csv', 'xlsx']).default('csv') }),
    responseMediaType: 'application/octet-stream',
    handle: ({ context, user, params, query }) => exportCatalog(context, user, params.id, query.format),
  }),
];
