import {ApiClient} from '../../src/api/ApiClient';

function createClient(fetch) {
  return new ApiClient({fetch, apiBaseUrl: 'http://localhost'});
}

function createRespondingClient(status, bodyText) {
  return createClient(async () => ({status, text: async () => bodyText}));
}

function waitForAbort(_url, {signal}) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Cancelled'))),
  );
}

afterEach(() => jest.useRealTimers());

describe('ApiClient', () => {
  it('encodes query values and omits absent ones', () => {
    expect(createClient().buildUrl('/path', {url: 'a&b=c', cursor: null})).toBe(
      'http://localhost/path?url=a%26b%3Dc',
    );
  });

  it("throws the server's error code with its status", async () => {
    const client = createRespondingClient(422, '{"code":"unsupported_link"}');

    await expect(client.sendRequest('GET', '/')).rejects.toMatchObject({
      code: 'unsupported_link',
      status: 422,
    });
  });

  it("ignores the status of a captive portal's HTML response", async () => {
    const client = createRespondingClient(401, '<html>Sign in to Wi-Fi</html>');

    await expect(client.sendRequest('GET', '/')).rejects.toMatchObject({
      code: 'server_unavailable',
      status: null,
    });
  });

  it('times out after 10 seconds', async () => {
    jest.useFakeTimers();
    const request = createClient(waitForAbort).sendRequest('GET', '/');

    jest.advanceTimersByTime(10000);

    await expect(request).rejects.toMatchObject({code: 'request_timeout'});
  });
});
