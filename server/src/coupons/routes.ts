import { z } from 'zod';
import {
  couponCodeSchema,
  couponInputSchema,
  couponPatchSchema,
  couponSchema,
  couponTermsSchema,
} from '@freguesia/core/api/coupons';
import { idParamsSchema } from '@freguesia/core/api/fields';
import { createPageSchema, pageQuerySchema } from '@freguesia/core/api/pages';
import { defineRoute, type Route } from '../http/route';
import { listCoupons } from './list-coupons';
import { lookUpCoupon } from './look-up-coupon';
import { createCoupon, updateCoupon } from './save-coupon';

export const couponRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/businesses/:id/coupons',
    summary: 'Create a coupon',
    access: 'user',
    params: idParamsSchema,
    body: couponInputSchema,
    response: couponSchema,
    handle: ({ context, user, params, body }) => createCoupon(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/coupons',
    summary: "List a business's coupons with their use counts",
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(couponSchema),
    handle: ({ context, user, params, query }) => listCoupons(context, user.id, params.id, query),
  }),
  defineRoute({
    method: 'patch',
    path: '/coupons/:id',
    summary: 'Edit a coupon or switch it off',
    access: 'user',
    params: idParamsSchema,
    body: couponPatchSchema,
    response: couponSchema,
    handle: ({ context, user, params, body }) => updateCoupon(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/businesses/:id/coupons/lookup',
    summary: 'Read the terms of a coupon by its code, or why the caller cannot use it',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ code: couponCodeSchema }),
    response: couponTermsSchema,
    handle: ({ context, user, params, body }) => lookUpCoupon(context, user.id, params.id, body.code),
  }),
];
