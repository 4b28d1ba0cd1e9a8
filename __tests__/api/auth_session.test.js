import {TRANSFER_IDLE_TIMEOUT_MS} from '../../src/api/AuthSession';
import {
  countRequests,
  launchSignedInDevice,
  restartDevice,
  startServer,
} from '../../test/classrooms';

const HOUR_MS = 3600000;

let server, device, account;

beforeEach(async () => {
  server = await startServer();
  device = await launchSignedInDevice(server, 'A');
  account = device.store.account;
});

function fetchAccount() {
  return account.session.sendRequest('GET', '/account');
}

function countRefreshes() {
  return countRequests(server, 'POST', '/auth/refresh');
}

describe('token refresh', () => {
  it('refreshes once for five concurrent 401s', async () => {
    await server.expireAccessTokens();

    const results = await Promise.all(Array.from({length: 5}, fetchAccount));

    expect(results.map(result => result.displayName)).toEqual(
      Array(5).fill('A'),
    );
    expect(await countRefreshes()).toBe(1);
  });

  it('signs out when the refresh is refused', async () => {
    await server.revokeSessions();

    await expect(fetchAccount()).rejects.toMatchObject({code: 'unauthorized'});

    expect(account.is_signed_in).toBe(false);
    expect(await device.services.keychain.readSecret('session')).toBeNull();
  });

  it.each(['disconnect', 'lost_response', 'status'])(
    'keeps the session after a refresh failure of mode %s',
    async mode => {
      await server.expireAccessTokens();
      await server.failRequests({path: '/auth/refresh', mode, count: 1});

      await expect(fetchAccount()).rejects.toThrow();

      await expect(fetchAccount()).resolves.toMatchObject({displayName: 'A'});
    },
  );

  it('uses the refreshed tokens after a restart', async () => {
    await server.expireAccessTokens();
    await fetchAccount();

    account = (await restartDevice(device)).store.account;
    await fetchAccount();

    expect(await countRefreshes()).toBe(1);
  });

  it('refreshes a token that is past its expiry without sending it', async () => {
    await server.expireAccessTokens();
    device.services.clock.advanceTime(HOUR_MS);

    await fetchAccount();

    expect(await countRequests(server, 'GET', '/account')).toBe(1);
  });

  it('refreshes only once on a device whose clock is ahead', async () => {
    device.services.clock.shiftWallTime(HOUR_MS);

    await fetchAccount();
    await fetchAccount();

    expect(await countRefreshes()).toBe(1);
  });
});

describe('file transfers', () => {
  const DOWNLOAD = {url: '/media/1', path: 'cache/file'};
  let transfers;

  beforeEach(() => {
    transfers = [];
    device.services.fileTransfer.downloadFile = request =>
      new Promise((resolve, reject) => {
        transfers.push({...request, resolve});
        request.signal.addEventListener('abort', () =>
          reject(new Error('Aborted')),
        );
      });
  });

  afterEach(() => jest.useRealTimers());

  it.each([
    'https://example.com/media/1',
    '.example.com/media/1',
    '@example.com/media/1',
  ])('does not send the access token to %s', async url => {
    await expect(
      account.session.downloadFile({...DOWNLOAD, url}),
    ).rejects.toMatchObject({code: 'download_failed'});

    expect(transfers).toEqual([]);
  });

  it('times out a transfer that makes no progress', async () => {
    jest.useFakeTimers();
    const download = account.session.downloadFile(DOWNLOAD);

    jest.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS);

    await expect(download).rejects.toMatchObject({code: 'request_timeout'});
  });

  it('completes a slow transfer that makes progress', async () => {
    jest.useFakeTimers();
    const download = account.session.downloadFile(DOWNLOAD);

    for (const fraction of [0.3, 0.6, 0.9]) {
      jest.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS - 1);
      transfers[0].onProgress(fraction);
    }
    transfers[0].resolve({status: 200});

    await expect(download).resolves.toBeUndefined();
  });

  it('aborts a transfer at sign-out', async () => {
    const download = account.session.downloadFile(DOWNLOAD);

    account.signOut();

    await expect(download).rejects.toMatchObject({code: 'unauthorized'});
  });
});
