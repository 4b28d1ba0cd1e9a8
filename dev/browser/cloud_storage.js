export function createPreviewCloudStorage(_fetch) {
  return {};
}
