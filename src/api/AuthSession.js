import {jwtDecode} from 'jwt-decode';
import {ApiClient, ApiError, parseResponse} from './ApiClient';

// A transfer may take any time, provided that it reports progress this often.
export const TRANSFER_IDLE_TIMEOUT_MS = 30000;
const EXPIRY_MARGIN_MS = 30000;

function assertNotCancelled(signal) {
  if (signal?.aborted) {
    throw new ApiError('transfer_cancelled', 'signal was aborted');
  }
}

// Sends the requests of one sign-in. After closeSession, every pending and later call rejects, so
// no response outlives the account that it was meant for.
export class AuthSession {
  // onRefresh(response) must store the new tokens. onRefusal runs when a refresh gets a 401.
  constructor(services, tokens, {onRefresh, onRefusal}) {
    this.client = new ApiClient(services);
    this.clock = services.clock;
    this.fileTransfer = services.fileTransfer;
    this.onRefresh = onRefresh;
    this.onRefusal = onRefusal;
    this.tokens = tokens;
    this.uid = jwtDecode(tokens.accessToken).sub;
    this.isClockAhead = false;
    this.isClosed = false;
    this.pendingRefresh = null;
    this.transferControllers = new Set();
  }

  closeSession() {
    this.isClosed = true;
    this.transferControllers.forEach(controller => controller.abort());
  }

  sendRequest(method, path, options = {}) {
    return this.sendAuthenticated(headers =>
      this.client.sendRequest(method, path, {
        ...options,
        headers: {...options.headers, ...headers},
      }),
    );
  }

  // request is {path, fileName, mimeType, onProgress, signal}. Resolves to the attachment.
  uploadFile(request) {
    const url = this.client.buildUrl('/media');
    return this.sendAuthenticated(async headers => {
      const {status, body} = await this.runTransfer('uploadFile', {
        ...request,
        url,
        headers,
      });
      if (status === 413) {
        // A proxy's 413 has no JSON body.
        throw new ApiError('file_too_large', 'The upload is too large', status);
      }
      return parseResponse(status, body);
    });
  }

  // url must be a path on the API, so that the access token reaches no other origin.
  async downloadFile({url, path}) {
    if (!url.startsWith('/')) {
      throw new ApiError('download_failed', `url ${url} is not an API path`);
    }
    await this.sendAuthenticated(async headers => {
      const {status} = await this.runTransfer('downloadFile', {
        url: this.client.buildUrl(url),
        path,
        headers,
      });
      if (status !== 200) {
        throw new ApiError(
          'download_failed',
          `GET ${url} returned status ${status}`,
          status,
        );
      }
    });
  }

  async sendAuthenticated(sendWithHeaders) {
    if (!this.isClockAhead && this.isAccessTokenExpired()) {
      await this.refreshTokensOnce(this.tokens);
    }
    const {tokens} = this;
    try {
      return await this.sendWithAccessToken(sendWithHeaders);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      await this.refreshTokensOnce(tokens);
      return this.sendWithAccessToken(sendWithHeaders);
    }
  }

  sendWithAccessToken(sendWithHeaders) {
    return this.runWhileOpen(() =>
      sendWithHeaders({Authorization: `Bearer ${this.tokens.accessToken}`}),
    );
  }

  isAccessTokenExpired() {
    const expiryMs = jwtDecode(this.tokens.accessToken).exp * 1000;
    return expiryMs - EXPIRY_MARGIN_MS < this.clock.getWallTimeMs();
  }

  // All requests that were sent with staleTokens share one refresh.
  async refreshTokensOnce(staleTokens) {
    if (this.tokens === staleTokens) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
  }

  async refreshTokens() {
    try {
      this.tokens = await this.runWhileOpen(() =>
        this.client.sendRequest('POST', '/auth/refresh', {
          body: {refreshToken: this.tokens.refreshToken},
        }),
      );
    } catch (error) {
      if (error.status === 401) {
        await this.onRefusal();
      }
      throw error;
    }
    // On a device whose clock is ahead, every token looks expired. Only a 401 counts there.
    this.isClockAhead = this.isAccessTokenExpired();
    await this.onRefresh(this.tokens);
  }

  async runWhileOpen(task) {
    this.assertOpen();
    try {
      return await task();
    } finally {
      this.assertOpen();
    }
  }

  assertOpen() {
    if (this.isClosed) {
      throw new ApiError('unauthorized', 'The session is closed');
    }
  }

  async runTransfer(methodName, {onProgress, signal, ...request}) {
    assertNotCancelled(signal);
    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    let timeoutId;
    function restartTimeout() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(abortTransfer, TRANSFER_IDLE_TIMEOUT_MS);
    }

    restartTimeout();
    this.transferControllers.add(controller);
    signal?.addEventListener('abort', abortTransfer);
    try {
      return await this.fileTransfer[methodName]({
        ...request,
        signal: controller.signal,
        onProgress(fraction) {
          restartTimeout();
          onProgress?.(fraction);
        },
      });
    } catch (error) {
      assertNotCancelled(signal);
      throw new ApiError(
        controller.signal.aborted ? 'request_timeout' : 'network_unreachable',
        `${methodName} failed: ${error.message}`,
      );
    } finally {
      clearTimeout(timeoutId);
      this.transferControllers.delete(controller);
      signal?.removeEventListener('abort', abortTransfer);
    }
  }
}
