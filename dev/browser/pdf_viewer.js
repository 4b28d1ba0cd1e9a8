export function BrowserPdfViewer() {
  return null;
}
