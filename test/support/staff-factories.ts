import { createUser, type Shop } from './factories';
import type { TestServer } from './test-server';

/** Adds a new user to the shop's staff directly, skipping the invitation. */
export async function createStaffMember(server: TestServer, shop: Shop) {
  const staff = await createUser(server);
  await server.query(
    "insert into business_members (business_id, user_id, role, created_at) values ($1, $2, 'staff', now())",
    [shop.business.id, staff.user.id],
  );
  return staff;
}
