export function createDeletedItemRepository() {
  return {};
}
