export function createTestProjectAdapters(core) {
  return {};
}
