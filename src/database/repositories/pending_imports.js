export function createPendingImportRepository() {
  return {};
}
