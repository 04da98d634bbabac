export function createTestMapAdapters(core) {
  return {};
}
