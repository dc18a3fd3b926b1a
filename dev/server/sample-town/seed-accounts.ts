import { eq } from 'drizzle-orm';
import type { Session } from '@freguesia/core/api/users';
import { users } from '@freguesia/server/accounts/tables';
import type { AppContext } from '@freguesia/server/context';
import { ApiClient } from '../api-client';
import { SAMPLE_PASSWORD } from './logins';
import { SAMPLE_CITY } from './streets';

export interface SampleAccount {
  id: string;
  api: ApiClient;
}

interface AccountOptions {
  name: string;
  email: string;
  cityId?: string;
  isOperator?: boolean;
}

let accountCount = 0;

/** Registers an account whose phone and e-mail count as verified. */
export async function seedAccount(context: AppContext, options: AccountOptions): Promise<SampleAccount> {
  const { name, email, cityId = SAMPLE_CITY.id, isOperator = false } = options;
  const { publicUrl } = context.settings;
  accountCount += 1;
  const phone = `+5531${999_000_000 + accountCount}`;
  const { token, user }: Session = await new ApiClient(publicUrl).post('/auth/register', {
    name,
    email,
    phone,
    password: SAMPLE_PASSWORD,
  });
  await context.db
    .update(users)
    .set({ cityId, isOperator, isEmailVerified: true, isPhoneVerified: true })
    .where(eq(users.id, user.id));
  return { id: user.id, api: new ApiClient(publicUrl, token) };
}
