import type { Balance } from '@freguesia/core/api/payouts';
import type { User } from '@freguesia/core/api/users';
import { formatMoney } from '@freguesia/core/money';
import { fetchJson } from './api';
import { i18n } from './i18n';

function describeBalance({ businessName, owedCents, blockers }: Balance): string {
  const values = { name: businessName, amount: formatMoney(owedCents) };
  if (blockers.includes('missing_key')) return i18n.t('profile.deleteOwed.missingKey', values);
  if (blockers.includes('missing_legal_details')) return i18n.t('profile.deleteOwed.missingDetails', values);
  return i18n.t('profile.deleteOwed.payable', values);
}

/** What deleting the account does, with what each of the user's businesses is owed now. */
export async function fetchDeletionMessage({ memberships }: User): Promise<string> {
  const balances = await Promise.all(
    memberships
      .filter(({ role }) => role === 'owner')
      .map(({ businessId }) => fetchJson<Balance>(`/businesses/${businessId}/balance`)),
  );
  return [
    i18n.t('profile.deleteMessage'),
    ...(balances.length > 0 ? [i18n.t('profile.deleteOwnerMessage')] : []),
    ...balances.filter(({ owedCents }) => owedCents > 0).map(describeBalance),
  ].join('\n\n');
}
