export function createDemoCadastre(...args: unknown[]): never {
  return {} as never;
}
