/** Calls `create` once per key object, and drops the value when the key is garbage-collected. */
export function memoizeByObject<Key extends object, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? create(key);
    valuesByKey.set(key, value);
    return value;
  };
}
