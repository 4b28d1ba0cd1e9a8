import {ERROR_CODES} from '@scrawlback/common/error_codes.js';
import {ApiError} from './api_error.js';

const DESCRIPTION_BY_INPUT_CODE = {
  invalid_character: 'must not contain control characters',
  email_invalid: 'must be an email address',
  password_required: 'is required',
  name_required: 'is required',
  post_empty: 'is required when there are no attachments',
  recovery_code_invalid: 'is required',
  invite_code_not_found: 'matches no classroom',
  attachment_invalid: 'must be a url returned by POST /media',
};

function describeInputIssue({message: code, params}) {
  if (code in DESCRIPTION_BY_INPUT_CODE) {
    return DESCRIPTION_BY_INPUT_CODE[code];
  }
  const unit = params.origin === 'array' ? 'items' : 'characters';
  return 'maximum' in params
    ? `must have at most ${params.maximum} ${unit}`
    : `must have at least ${params.minimum} ${unit}`;
}

function convertValidationError({validation: [issue], validationContext}) {
  const path = issue.instancePath.split('/').filter(Boolean);
  const location = [validationContext, ...path].join('.');
  const options = {field: path[0]};
  return ERROR_CODES.includes(issue.message)
    ? new ApiError(
        issue.message,
        `${location} ${describeInputIssue(issue)}`,
        options,
      )
    : new ApiError('invalid_request', `${location}: ${issue.message}`, options);
}

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return convertValidationError(error);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('server_error', 'The request failed on the server');
}

// Gives every failure the body {code, message, field?}.
export function handleError(error, request, reply) {
  const {statusCode, code, message, field, retryAfterSeconds} =
    convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  if (retryAfterSeconds) {
    reply.header('retry-after', retryAfterSeconds);
  }
  reply.status(statusCode).send({code, message, field});
}

export function handleUnknownRoute(request) {
  throw new ApiError('not_found', `No ${request.method} route has this path`);
}
