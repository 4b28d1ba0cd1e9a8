export async function registerCloudRoutes(_app) {}
