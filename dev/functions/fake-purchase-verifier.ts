export function createFakePurchaseVerifier(...args: unknown[]): never {
  return {} as never;
}
