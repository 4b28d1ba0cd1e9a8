export function createProgressRepository() {
  return {};
}
