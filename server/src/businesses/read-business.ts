import { eq, sql } from 'drizzle-orm';
import type { Business } from '@freguesia/core/api/businesses';
import type { SessionUser } from '../accounts/sessions';
import { addresses } from '../addresses/tables';
import type { AppContext } from '../context';
import { coupons } from '../coupons/tables';
import { prepareQuery } from '../database/queries';
import { requireFound } from '../http/errors';
import { getPhotoUrl } from '../photos/photo-url';
import { isBusinessListed } from './access';
import { presentBusinessSummary } from './present-business';
import { requireUnlistedAccess } from './require-unlisted-access';
import { businesses } from './tables';

const businessQuery = prepareQuery((executor) =>
  executor
    .select({
      business: businesses,
      address: addresses,
      isListed: sql<boolean>`${isBusinessListed}`,
      hasCoupons: sql<boolean>`exists (
        select from ${coupons}
        where ${coupons.businessId} = ${businesses.id} and ${coupons.isActive}
          and (${coupons.endsAt} is null or ${coupons.endsAt} > ${sql.placeholder('now')})
      )`,
    })
    .from(businesses)
    .innerJoin(addresses, eq(addresses.id, businesses.addressId))
    .where(eq(businesses.id, sql.placeholder('businessId')))
    .prepare('read_business'),
);

export async function readBusiness(
  { db, clock }: AppContext,
  user: SessionUser | null,
  businessId: string,
): Promise<Business> {
  const now = clock.now();
  const [row] = await businessQuery(db).execute({ businessId, now });
  const { business, address, isListed, hasCoupons } = requireFound(row, 'Business');
  if (!isListed) await requireUnlistedAccess(db, user, businessId);

  const summary = presentBusinessSummary(business, now);
  return {
    ...business,
    ...summary,
    address,
    hasCoupons,
    coverUrl: getPhotoUrl(business.coverPhotoId, 'full'),
    isOpen: isListed && summary.isOpen,
    reopenAt: summary.isOpenManual ? null : (business.reopenAt?.toISOString() ?? null),
    isSuspended: business.suspendedAt !== null,
  };
}
