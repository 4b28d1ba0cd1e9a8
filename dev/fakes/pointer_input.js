export function FakePointerInput() {
  return null;
}
