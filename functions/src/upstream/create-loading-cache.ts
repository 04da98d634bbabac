import { LRUCache } from 'lru-cache';
import { createCoalescer, type Coalescer } from './create-coalescer';

/** An LRU cache whose concurrent misses share one `load`. A rejection is not cached. */
export function createLoadingCache<Value extends object>(
  options: LRUCache.Options<string, Value, unknown>,
  shouldCache: (value: Value) => boolean = () => true,
): Coalescer<Value> {
  const cache = new LRUCache(options);
  const coalesce = createCoalescer<Value>();
  return async (key, load) =>
    cache.get(key) ??
    coalesce(key, async () => {
      const value = await load();
      if (shouldCache(value)) {
        cache.set(key, value);
      }
      return value;
    });
}
