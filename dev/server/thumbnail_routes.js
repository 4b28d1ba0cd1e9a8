export async function registerThumbnailRoutes(_app) {}
