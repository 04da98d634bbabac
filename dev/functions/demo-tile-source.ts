export function createDemoTileSource(...args: unknown[]): never {
  return {} as never;
}
