export function createTestExportAdapters(core) {
  return {};
}
