import {parseApiBaseUrl} from '@scrawlback/common/api_base_url.js';

it.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' HTTPS://API.example.com/ ', 'https://api.example.com'],
  ['https://example.com:8443/api/', 'https://example.com:8443/api'],
])('normalizes "%s" to %s', (settingValue, expectedUrl) => {
  expect(parseApiBaseUrl(settingValue, {isRelease: true})).toBe(expectedUrl);
});

it('accepts HTTP in a development build', () => {
  expect(parseApiBaseUrl('http://localhost:3000', {isRelease: false})).toBe(
    'http://localhost:3000',
  );
});

it.each([
  [undefined, 'is not set'],
  [' ', 'is not set'],
  ['api.example.com', 'must be an HTTP(S) URL'],
  ['https://api.example.com?key=1', 'without a query'],
  ['http://api.example.com', 'must use HTTPS'],
])('refuses "%s" in a release build', (settingValue, expectedMessage) => {
  expect(() => parseApiBaseUrl(settingValue, {isRelease: true})).toThrow(
    expectedMessage,
  );
});
