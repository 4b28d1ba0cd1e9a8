export function createFolderRepository() {
  return {};
}
