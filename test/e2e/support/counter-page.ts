import type { Page } from '@playwright/test';
import type { Json } from '../../../dev/server/api-client';

export function getOrderCard(page: Page, order: Json) {
  return page.getByRole('group', { name: order.code });
}

export function clickCardButton(page: Page, order: Json, name: string) {
  return getOrderCard(page, order).getByRole('button', { name, exact: true }).click();
}
