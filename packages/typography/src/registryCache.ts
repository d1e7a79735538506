import { LRUCache } from 'lru-cache';
import type { FontRegistry } from './fonts/fontRegistry';

/** Returns a memoizing lookup that keeps one size-limited cache per font registry. */
export function createRegistryCache<Value extends object>(
  maxSize: number,
  sizeCalculation: (value: Value, key: string) => number,
): (fonts: FontRegistry, key: string, computeValue: () => Value) => Value {
  const caches = new WeakMap<FontRegistry, LRUCache<string, Value>>();
  return (fonts, key, computeValue) => {
    let cache = caches.get(fonts);
    if (!cache) {
      cache = new LRUCache({ maxSize, sizeCalculation });
      caches.set(fonts, cache);
    }
    let value = cache.get(key);
    if (!value) {
      value = computeValue();
      cache.set(key, value);
    }
    return value;
  };
}
