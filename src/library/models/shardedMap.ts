const SHARD_COUNT = 16;

interface ShardedMap<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
}

/**
 * A map for 100,000 keys or more. One `Map` of that size blocks Hermes for
 * several frames when it grows, since it then rehashes every key.
 */
export function createShardedMap<Value>(): ShardedMap<Value> {
  const shards: Map<string, Value>[] = [];
  const getShard = (key: string): Map<string, Value> =>
    (shards[(key.charCodeAt(key.length - 1) || 0) % SHARD_COUNT] ??= new Map());
  return {
    get: key => getShard(key).get(key),
    set: (key, value) => void getShard(key).set(key, value),
  };
}
