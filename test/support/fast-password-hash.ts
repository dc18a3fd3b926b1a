import type * as Argon2 from '@node-rs/argon2';
import { vi } from 'vitest';

// The suite registers thousands of users. Servers in other processes keep Argon2's full cost.
vi.mock('@node-rs/argon2', async (importOriginal) => {
  const argon2 = await importOriginal<typeof Argon2>();
  return { ...argon2, hash: (password: string) => argon2.hash(password, { memoryCost: 8, timeCost: 1 }) };
});
