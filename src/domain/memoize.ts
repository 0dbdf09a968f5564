interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): void;
}

/** Returns `compute` with its results kept in `cache`, a Map or a WeakMap. */
export function memoizeFunction<Key, Value>(
  compute: (key: Key) => Value,
  cache: Cache<NoInfer<Key>, NoInfer<Value>>,
): (key: Key) => Value {
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
