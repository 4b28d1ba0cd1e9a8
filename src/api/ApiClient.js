import {runWithAbortTimeout} from '../utils/abort_timeout';
import {AppError} from '../utils/app_error';

const REQUEST_TIMEOUT_MS = 10000;

// status is the HTTP status, or null when no response arrived.
export class ApiError extends AppError {
  constructor(code, message, status = null) {
    super(code, message);
    this.name = 'ApiError';
    this.status = status;
  }
}

// Returns the parsed JSON body of a successful response (null if empty), or throws an ApiError.
export function parseResponse(status, bodyText) {
  let body;
  try {
    body = bodyText === '' ? null : JSON.parse(bodyText);
  } catch {
    // A proxy or a captive portal answered, so the status says nothing about the request.
    throw new ApiError(
      'server_unavailable',
      `Response with status ${status} is not JSON`,
    );
  }
  if (status >= 400) {
    throw new ApiError(
      body?.code ?? 'server_unavailable',
      body?.message ?? `Request failed with status ${status}`,
      status,
    );
  }
  return body;
}

export class ApiClient {
  constructor({fetch, apiBaseUrl}) {
    this.fetch = fetch;
    this.baseUrl = apiBaseUrl;
  }

  // Query parameters that are null or undefined are omitted.
  buildUrl(path, query = {}) {
    const queryText = Object.entries(query)
      .filter(([, value]) => value !== null && value !== undefined)
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
      .join('&');
    return this.baseUrl + path + (queryText && `?${queryText}`);
  }

  async sendRequest(method, path, {query, body, headers} = {}) {
    const {status, bodyText} = await runWithAbortTimeout(
      REQUEST_TIMEOUT_MS,
      signal =>
        this.fetchText(this.buildUrl(path, query), {
          method,
          headers: {
            ...(body && {'Content-Type': 'application/json'}),
            ...headers,
          },
          body: body && JSON.stringify(body),
          signal,
        }),
    );
    return parseResponse(status, bodyText);
  }

  async fetchText(url, options) {
    const {fetch} = this;
    try {
      const response = await fetch(url, options);
      return {status: response.status, bodyText: await response.text()};
    } catch (error) {
      // Expo's fetch does not name an abort AbortError, so the signal decides.
      const code = options.signal.aborted
        ? 'request_timeout'
        : 'network_unreachable';
      throw new ApiError(
        code,
        `${options.method} request failed: ${error.message}`,
      );
    }
  }
}
