import {
  MAX_ATTACHMENT_MEGABYTES,
  MAX_ATTACHMENTS_PER_POST,
  MAX_CLASSROOM_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_POST_TEXT_LENGTH,
  MIN_PASSWORD_LENGTH,
  STORAGE_QUOTA_MEGABYTES,
} from './limits.js';

// Every code that the API or an input rule can produce, with its HTTP status.
// Released apps translate these codes, so none may be renamed.
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_character: 400,
  email_invalid: 400,
  password_required: 400,
  password_too_short: 400,
  password_too_long: 400,
  name_required: 400,
  display_name_too_long: 400,
  classroom_name_too_long: 400,
  post_empty: 400,
  post_too_long: 400,
  too_many_attachments: 400,

  unauthorized: 401,
  invalid_credentials: 401,
  // Not 401 or 403, which make the app refresh its token or hide the action.
  password_incorrect: 400,
  recovery_code_invalid: 400,
  email_taken: 409,

  forbidden: 403,
  not_a_member: 403,
  removed_from_classroom: 403,
  owner_cannot_leave: 403,
  classroom_not_found: 404,
  invite_code_not_found: 404,
  post_deleted: 410,

  file_too_large: 413,
  unsupported_file_type: 415,
  storage_quota_exceeded: 409,
  attachment_invalid: 422,

  unsupported_link: 422,
  lecture_not_found: 404,
  lecture_private: 403,
  provider_quota_exceeded: 503,
  provider_timeout: 504,
  provider_unavailable: 502,

  not_found: 404,
  rate_limited: 429,
  server_error: 500,
};

export const ERROR_CODES = Object.keys(STATUS_BY_ERROR_CODE);

// The value of `{{limit}}` in the translated message of a code that reports a limit.
export const LIMIT_BY_ERROR_CODE = {
  password_too_short: MIN_PASSWORD_LENGTH,
  password_too_long: MAX_PASSWORD_LENGTH,
  display_name_too_long: MAX_DISPLAY_NAME_LENGTH,
  classroom_name_too_long: MAX_CLASSROOM_NAME_LENGTH,
  post_too_long: MAX_POST_TEXT_LENGTH,
  too_many_attachments: MAX_ATTACHMENTS_PER_POST,
  file_too_large: MAX_ATTACHMENT_MEGABYTES,
  storage_quota_exceeded: STORAGE_QUOTA_MEGABYTES,
};
