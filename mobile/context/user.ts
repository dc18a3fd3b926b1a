import type { User } from '@freguesia/core/api/users';
import { createContext } from 'react';

/**
 * The user that the route guards saw. A screen that read the session store instead could find it
 * empty behind its guard, since a session can end in the middle of a concurrent render.
 */
export const UserContext = createContext<User | undefined>(undefined);
