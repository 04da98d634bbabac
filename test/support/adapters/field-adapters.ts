export function createTestFieldAdapters(core) {
  return {};
}
