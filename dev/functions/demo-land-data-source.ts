export function createDemoLandDataSource(...args: unknown[]): never {
  return {} as never;
}
