/** Returns a function that calls `compute` once for each key. */
export function memoize<Key, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const resultsByKey = new Map<Key, Result>();
  return key => {
    let result = resultsByKey.get(key);
    if (result === undefined) {
      result = compute(key);
      resultsByKey.set(key, result);
    }
    return result;
  };
}
