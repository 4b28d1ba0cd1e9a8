export function createTimestampRepository() {
  return {};
}
