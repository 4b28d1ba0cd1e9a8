export function createFakeCloudStorage() {
  return {};
}
