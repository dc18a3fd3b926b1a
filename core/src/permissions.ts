export const MEMBER_ROLES = ['owner', 'staff'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

const ROLES_BY_PERMISSION = {
  handle_orders: ['owner', 'staff'],
  set_availability: ['owner', 'staff'],
  pause_business: ['owner', 'staff'],
  edit_business: ['owner'],
  edit_catalog: ['owner'],
  manage_coupons: ['owner'],
  manage_staff: ['owner'],
  reply_to_reviews: ['owner'],
  manage_payouts: ['owner'],
} satisfies Record<string, MemberRole[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

/** The one rule for who may do what in a business. The server enforces it; the app hides controls by it. */
export function hasPermission(role: MemberRole, permission: Permission): boolean {
  const allowedRoles: MemberRole[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}
