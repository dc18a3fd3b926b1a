import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { addressSchema } from '@freguesia/core/api/addresses';
import { businessSchema } from '@freguesia/core/api/businesses';
import { itemSchema } from '@freguesia/core/api/catalog';
import { instantSchema } from '@freguesia/core/api/fields';
import { orderSchema } from '@freguesia/core/api/orders';
import { invitationSchema } from '@freguesia/core/api/staff';
import { userSchema } from '@freguesia/core/api/users';
import { getUser } from '../accounts/find-user';
import { readUser } from '../accounts/read-user';
import type { SessionUser } from '../accounts/sessions';
import { listAddresses } from '../addresses/user-addresses';
import { readBusiness } from '../businesses/read-business';
import { loadAllItems } from '../catalog/load-items';
import type { AppContext } from '../context';
import { loadOrders, presentOrder } from '../orders/load-orders';
import { orders } from '../orders/tables';
import { isAddressedTo, listInvitations } from '../staff/list-invitations';
import { buildRecordQueries } from './record-queries';

const MAX_EXPORTED_ORDERS = 100_000;

/** The remaining keys are those of `buildRecordQueries`, which allow-lists their columns. */
export const dataExportSchema = z.looseObject({
  exportedAt: instantSchema,
  user: userSchema,
  addresses: z.array(addressSchema),
  orders: z.array(orderSchema),
  invitations: z.array(invitationSchema),
  businesses: z.array(businessSchema.extend({ items: z.array(itemSchema) })),
});
type DataExport = z.output<typeof dataExportSchema>;

/** Queries run one at a time, so that an export never takes more than one connection. */
export async function exportUserData(context: AppContext, caller: SessionUser): Promise<DataExport> {
  const userId = caller.id;
  const { db, clock } = context;
  const placedOrders = await loadOrders(db, {
    where: eq(orders.customerId, userId),
    orderBy: [desc(orders.createdAt)],
    limit: MAX_EXPORTED_ORDERS,
  });
  const data: DataExport = {
    exportedAt: clock.now().toISOString(),
    user: await readUser(db, userId),
    addresses: await listAddresses(db, userId),
    orders: placedOrders.map((order) => presentOrder(order, 'customer')),
    invitations: await listInvitations(context, isAddressedTo(await getUser(db, userId))),
    businesses: [],
  };
  for (const { businessId } of data.user.memberships.filter(({ role }) => role === 'owner'))
    data.businesses.push({
      ...(await readBusiness(context, caller, businessId)),
      items: await loadAllItems(db, businessId),
    });
  for (const [name, query] of Object.entries(buildRecordQueries(db, userId))) data[name] = await query;
  return data;
}
