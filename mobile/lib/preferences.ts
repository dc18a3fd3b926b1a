import type { User } from '@freguesia/core/api/users';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAccountStorageKey } from './account-storage';
import { createStore } from './store';

export type Role = User['roles'][number];

/** What the user last chose on this device. It authorises nothing. */
interface Preferences {
  role?: Role;
  businessId?: string;
  delivery?: { cityId: string | null; addressId: string };
}

export const preferencesStore = createStore<Preferences>({});

export async function restorePreferences(userId: string): Promise<void> {
  const json = await AsyncStorage.getItem(getAccountStorageKey(userId, 'preferences'));
  preferencesStore.set(JSON.parse(json ?? '{}') as Preferences);
}

export async function savePreferences(userId: string, changes: Preferences): Promise<void> {
  preferencesStore.set({ ...preferencesStore.get(), ...changes });
  await AsyncStorage.setItem(
    getAccountStorageKey(userId, 'preferences'),
    JSON.stringify(preferencesStore.get()),
  );
}
