export type Coalescer<Result> = (key: string, load: () => Promise<Result>) => Promise<Result>;

/** Concurrent calls with one `key` share one `load`. Nothing is kept after it settles. */
export function createCoalescer<Result>(): Coalescer<Result> {
  const pendingLoads = new Map<string, Promise<Result>>();
  return (key, load) => {
    let pendingLoad = pendingLoads.get(key);
    if (!pendingLoad) {
      pendingLoad = load().finally(() => pendingLoads.delete(key));
      pendingLoads.set(key, pendingLoad);
    }
    return pendingLoad;
  };
}
