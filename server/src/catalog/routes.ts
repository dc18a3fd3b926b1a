import { catalogSchema, itemSchema, sectionSchema } from '@freguesia/core/api/catalog';
import {
  choicePatchSchema,
  itemInputSchema,
  itemPatchSchema,
  sectionInputSchema,
  sectionOrderSchema,
} from '@freguesia/core/api/catalog-inputs';
import { idParamsSchema } from '@freguesia/core/api/fields';
import { defineRoute, type Route } from '../http/route';
import { createItem, duplicateItem } from './create-item';
import { deleteItem } from './delete-item';
import { createSection, deleteSection, renameSection, reorderSections } from './edit-sections';
import { serveCatalog } from './serve-catalog';
import { setChoiceAvailability, updateItem } from './update-item';

/** Fits an item with the maximum number of groups and choices. */
const MAX_ITEM_BODY_BYTES = 1024 * 1024;

export const catalogRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/businesses/:id/catalog',
    summary: "Read a business's sections, items and options; honours If-None-Match",
    access: 'public',
    params: idParamsSchema,
    response: catalogSchema,
    handle: ({ context, hono, params }) => serveCatalog(context, hono, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/businesses/:id/sections',
    summary: 'Add a section at the end of the catalog',
    access: 'user',
    params: idParamsSchema,
    body: sectionInputSchema,
    response: sectionSchema,
    handle: ({ context, user, params, body }) => createSection(context.db, user.id, params.id, body.name),
  }),
  defineRoute({
    method: 'put',
    path: '/businesses/:id/sections/order',
    summary: 'Reorder the sections',
    access: 'user',
    params: idParamsSchema,
    body: sectionOrderSchema,
    handle: ({ context, user, params, body }) =>
      reorderSections(context.db, user.id, params.id, body.sectionIds),
  }),
  defineRoute({
    method: 'patch',
    path: '/sections/:id',
    summary: 'Rename a section',
    access: 'user',
    params: idParamsSchema,
    body: sectionInputSchema,
    response: sectionSchema,
    handle: ({ context, user, params, body }) => renameSection(context.db, user.id, params.id, body.name),
  }),
  defineRoute({
    method: 'delete',
    path: '/sections/:id',
    summary: 'Delete a section and its items',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => deleteSection(context.db, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/businesses/:id/items',
    summary: 'Add an item at the end of its section',
    access: 'user',
    params: idParamsSchema,
    body: itemInputSchema,
    maxBodyBytes: MAX_ITEM_BODY_BYTES,
    response: itemSchema,
    handle: ({ context, user, params, body }) => createItem(context.db, user.id, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/items/:id',
    summary: 'Change an item; staff may change available only',
    access: 'user',
    params: idParamsSchema,
    body: itemPatchSchema,
    maxBodyBytes: MAX_ITEM_BODY_BYTES,
    response: itemSchema,
    handle: ({ context, user, params, body }) => updateItem(context.db, user.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/items/:id/duplicate',
    summary: 'Copy an item with its photo and options',
    access: 'user',
    params: idParamsSchema,
    response: itemSchema,
    handle: ({ context, user, params }) => duplicateItem(context.db, user, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/items/:id',
    summary: 'Delete an item; past orders are unchanged',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => deleteItem(context.db, user.id, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/choices/:id',
    summary: 'Mark one choice as sold out or available',
    access: 'user',
    params: idParamsSchema,
    body: choicePatchSchema,
    response: itemSchema,
    handle: ({ context, user, params, body }) =>
      setChoiceAvailability(context.db, user.id, params.id, body.available),
  }),
];
