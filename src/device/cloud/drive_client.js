import {runWithAbortTimeout} from '../../utils/abort_timeout';
import {AppError} from '../../utils/app_error';
import {rethrowAsCloudError} from './cloud_errors';

export const MAX_RETRY_COUNT = 4;
// The most file content in one request, so that 70 kbit/s is enough to meet REQUEST_TIMEOUT_MS.
// Drive requires a multiple of 256 KiB for uploads.
export const CHUNK_BYTES = 4 * 256 * 1024;

const REQUEST_TIMEOUT_MS = 120000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 32000;
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

// A request is {url, method, headers, body}. A response is {status, headers, bytes}.
export function createDriveClient({account, apiOrigin, fetch, waitForDelay}) {
  function buildUrl(path, query = {}) {
    return `${apiOrigin}${path}?${new URLSearchParams(query)}`;
  }

  async function getAccessToken() {
    const accessToken = await account
      .getAccessToken()
      .catch(rethrowAsCloudError);
    if (!accessToken) {
      throw new AppError('cloud_signed_out', 'No Google account is connected');
    }
    return accessToken;
  }

  async function sendWithToken({url, method, headers, body}, accessToken) {
    try {
      return await runWithAbortTimeout(REQUEST_TIMEOUT_MS, async signal => {
        const response = await fetch(url, {
          method,
          headers: {...headers, Authorization: `Bearer ${accessToken}`},
          body,
          signal,
        });
        const bytes = new Uint8Array(await response.arrayBuffer());
        return {status: response.status, headers: response.headers, bytes};
      });
    } catch (error) {
      throw new AppError(
        'cloud_unreachable',
        `A Drive ${method} request failed: ${error.message}`,
      );
    }
  }

  // Resolves for any status. AccountManager returns an expired token until it is invalidated.
  async function sendOnce(request) {
    const accessToken = await getAccessToken();
    const response = await sendWithToken(request, accessToken);
    if (response.status !== 401) {
      return response;
    }
    await account.invalidateAccessToken(accessToken);
    return sendWithToken(request, await getAccessToken());
  }

  function waitBeforeRetry(response, retryIndex) {
    const requestedMs =
      1000 * (Number(response.headers.get('Retry-After')) || 0);
    const backoffMs = Math.max(
      requestedMs,
      INITIAL_BACKOFF_MS * 2 ** retryIndex,
    );
    return waitForDelay(Math.min(backoffMs, MAX_BACKOFF_MS));
  }

  // Retries transient failures, and rejects unless the final status is 2xx.
  async function sendRequest(request) {
    let response = await sendOnce(request);
    for (
      let retryIndex = 0;
      retryIndex < MAX_RETRY_COUNT && isTransientFailure(response);
      retryIndex++
    ) {
      await waitBeforeRetry(response, retryIndex);
      response = await sendOnce(request);
    }
    if (!isSuccess(response)) {
      throw createResponseError(response);
    }
    return response;
  }

  return {buildUrl, sendOnce, waitBeforeRetry, sendRequest};
}

export function isSuccess({status}) {
  return status >= 200 && status < 300;
}

export function isTransientFailure(response) {
  return (
    response.status === 429 ||
    response.status >= 500 ||
    (response.status === 403 &&
      RATE_LIMIT_REASONS.includes(getErrorReason(response)))
  );
}

export function parseJsonBody({bytes}) {
  return JSON.parse(new TextDecoder().decode(bytes));
}

export function createResponseError(response) {
  const reason = getErrorReason(response);
  return new AppError(
    getErrorCode(response.status, reason),
    `Drive responded with status ${response.status} and reason ${reason}`,
  );
}

function getErrorCode(status, reason) {
  if (status === 401 || reason === 'insufficientPermissions') {
    return 'cloud_signed_out';
  }
  if (reason === 'storageQuotaExceeded') {
    return 'cloud_quota_exceeded';
  }
  return reason === 'notFound' ? 'cloud_file_not_found' : 'cloud_unreachable';
}

// Google's front end and its upload servers also send errors as HTML or plain text.
function getErrorReason(response) {
  try {
    return parseJsonBody(response).error.errors[0].reason;
  } catch {
    return null;
  }
}
