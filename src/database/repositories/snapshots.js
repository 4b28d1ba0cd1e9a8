export function createSnapshotRepository() {
  return {};
}
