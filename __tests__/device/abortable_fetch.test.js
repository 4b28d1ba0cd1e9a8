import '../../test/device/native_modules';

import {ApiClient} from '../../src/api/ApiClient';
import {fetchAbortably} from '../../src/device/abortable_fetch';
import {createDeviceServices} from '../../src/device/device_services';

const API_URL = 'http://localhost:3000';

function mockResponseBody(bodyPromise) {
  jest.spyOn(global, 'fetch').mockResolvedValue({
    status: 200,
    headers: new Map([['Retry-After', '3']]),
    text: () => bodyPromise,
    arrayBuffer: () => bodyPromise,
  });
}

// What Expo's fetch does on Android when the connection ends after the headers.
function mockInterruptedBody() {
  mockResponseBody(new Promise(() => {}));
}

afterEach(() => {
  jest.useRealTimers();
});

it('passes on the status, headers and body', async () => {
  mockResponseBody(Promise.resolve('[]'));
  const {signal} = new AbortController();

  const response = await fetchAbortably(API_URL, {signal});

  expect(response.status).toBe(200);
  expect(response.headers.get('Retry-After')).toBe('3');
  expect(await response.text()).toBe('[]');
});

it.each(['text', 'arrayBuffer'])(
  'rejects a pending %s() when the signal aborts',
  async methodName => {
    mockInterruptedBody();
    const controller = new AbortController();
    const response = await fetchAbortably(API_URL, {signal: controller.signal});
    const bodyPromise = response[methodName]();

    controller.abort();

    await expect(bodyPromise).rejects.toThrow('aborted');
  },
);

it('times out an API request whose body is interrupted', async () => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  mockInterruptedBody();
  const errorPromise = new ApiClient(createDeviceServices())
    .sendRequest('GET', '/classrooms')
    .catch(error => error);

  await jest.runOnlyPendingTimersAsync();

  expect(await errorPromise).toMatchObject({code: 'request_timeout'});
});
