export function createSearchRepository() {
  return {};
}
