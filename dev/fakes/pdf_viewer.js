export function FakePdfViewer() {
  return null;
}
