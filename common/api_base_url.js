const SETTING_NAME = 'EXPO_PUBLIC_API_URL';
const BASE_URL_PATTERN = /^https?:\/\/[^\s/?#]+[^\s?#]*$/i;

// Returns the API address without a trailing slash. The app calls this at launch, and a native
// release build calls it before compiling.
export function parseApiBaseUrl(settingValue, {isRelease}) {
  const text = settingValue?.trim();
  if (!text) {
    throw new Error(`${SETTING_NAME} is not set; see .env.example`);
  }
  if (!BASE_URL_PATTERN.test(text)) {
    throw new Error(
      `${SETTING_NAME} "${text}" must be an HTTP(S) URL without a query or fragment`,
    );
  }
  const url = new URL(text);
  if (isRelease && url.protocol !== 'https:') {
    throw new Error(
      `${SETTING_NAME} "${text}" must use HTTPS in a release build`,
    );
  }
  return url.href.replace(/\/+$/, '');
}
