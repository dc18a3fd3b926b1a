import { z } from 'zod';
import { idParamsSchema } from '@freguesia/core/api/fields';
import { photoSchema } from '@freguesia/core/api/photos';
import { LIMITS } from '@freguesia/core/limits';
import { defineRoute, type Route } from '../http/route';
import { uploadedFileSchema } from '../http/upload';
import { PHOTO_MEDIA_TYPE } from './encode-photo';
import { PHOTO_SIZES } from './photo-url';
import { servePhoto } from './serve-photo';
import { uploadPhoto } from './upload-photo';

export const photoRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/photos',
    summary: 'Upload a JPEG, PNG or WebP photo for an item, a logo or a cover',
    access: 'user',
    body: z.object({ file: uploadedFileSchema }),
    bodyFormat: 'multipart',
    maxBodyBytes: LIMITS.photoBytes,
    response: photoSchema,
    handle: ({ context, user, body }) => uploadPhoto(context, user.id, body.file),
  }),
  defineRoute({
    method: 'get',
    path: '/photos/:id/:size',
    summary: 'Download a photo',
    access: 'public',
    params: idParamsSchema.extend({ size: z.enum(PHOTO_SIZES) }),
    responseMediaType: PHOTO_MEDIA_TYPE,
    handle: ({ context, params }) => servePhoto(context.db, params.id, params.size),
  }),
];
