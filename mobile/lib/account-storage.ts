import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'freguesia.account.';

/** An AsyncStorage key for one account's data. It survives an expired session, but not a sign-out. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `${KEY_PREFIX}${userId}.${name}`;
}

/** Removes the data of every account on this device, except that of `keptUserId`. */
export async function clearAccountStorage(keptUserId?: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) =>
      key.startsWith(KEY_PREFIX) && !(keptUserId && key.startsWith(getAccountStorageKey(keptUserId, ''))),
  );
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
