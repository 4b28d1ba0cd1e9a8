import {STATUS_BY_ERROR_CODE} from '@scrawlback/common/error_codes.js';

// An expected failure. The app translates `code`; `message` is for developers.
export class ApiError extends Error {
  constructor(code, message, {field, retryAfterSeconds, cause} = {}) {
    super(message, {cause});
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
