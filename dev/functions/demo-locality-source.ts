export function createDemoLocalitySource(...args: unknown[]): never {
  return {} as never;
}
