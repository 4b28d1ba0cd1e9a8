import {AppError} from '../../utils/app_error';

const SPECIFIC_ERROR_CODES = [
  'cloud_signed_out',
  'cloud_quota_exceeded',
  'cloud_file_not_found',
];

// The native modules reject with the app's error codes. Every other failure is treated as temporary.
export function rethrowAsCloudError(error) {
  const code = SPECIFIC_ERROR_CODES.includes(error.code)
    ? error.code
    : 'cloud_unreachable';
  throw new AppError(code, error.message);
}
