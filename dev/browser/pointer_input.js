export function BrowserPointerInput() {
  return null;
}
