// Input rules shared by the app's forms and the server's routes. Each schema
// normalizes its value, and each issue message is a code from error_codes.js.
import {z} from 'zod';
import {removeInvisibleCharacters} from './invisible_characters.js';
import {extractInviteCode, isInviteCode, normalizeCode} from './invite_code.js';
import {
  MAX_CLASSROOM_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_POST_TEXT_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './limits.js';

// Control characters other than tab and line breaks. PostgreSQL cannot store NUL.
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000E-\u001F\u007F]/;
// The period key of Chinese and Japanese keyboards, which NFKC leaves unchanged.
const IDEOGRAPHIC_FULL_STOP_PATTERN = /\u3002/g;

function hasNoControlCharacter(text) {
  return !CONTROL_CHARACTER_PATTERN.test(text);
}

export function hasVisibleText(text) {
  return removeInvisibleCharacters(text).trim() !== '';
}

function createNameSchema(maxLength, tooLongCode) {
  return z
    .string('name_required')
    .normalize('NFC')
    .overwrite(text => text.replace(/\s+/g, ' '))
    .trim()
    .refine(hasVisibleText, 'name_required')
    .refine(hasNoControlCharacter, 'invalid_character')
    .max(maxLength, tooLongCode);
}

export const emailSchema = z
  .string('email_invalid')
  .overwrite(removeInvisibleCharacters)
  .normalize('NFKC')
  .overwrite(text => text.replace(IDEOGRAPHIC_FULL_STOP_PATTERN, '.'))
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, {error: 'email_invalid', abort: true})
  .regex(/^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/, 'email_invalid')
  .refine(hasNoControlCharacter, 'email_invalid');

// NFKC makes a password match across keyboards that encode accents differently.
const passwordTextSchema = z
  .string('password_required')
  .normalize('NFKC')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');

const currentPasswordSchema = passwordTextSchema.min(1, 'password_required');

export const newPasswordSchema = passwordTextSchema.min(
  MIN_PASSWORD_LENGTH,
  'password_too_short',
);

export const displayNameSchema = createNameSchema(
  MAX_DISPLAY_NAME_LENGTH,
  'display_name_too_long',
);

export const classroomNameSchema = createNameSchema(
  MAX_CLASSROOM_NAME_LENGTH,
  'classroom_name_too_long',
);

export const inviteCodeSchema = z
  .string('invite_code_not_found')
  .overwrite(extractInviteCode)
  .refine(isInviteCode, 'invite_code_not_found');

const recoveryCodeSchema = z
  .string('recovery_code_invalid')
  .overwrite(normalizeCode)
  .min(1, 'recovery_code_invalid');

// May be empty, because a post can consist of attachments alone.
export const postTextSchema = z
  .string()
  .trim()
  .refine(hasNoControlCharacter, 'invalid_character')
  .max(MAX_POST_TEXT_LENGTH, 'post_too_long');

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
});

export const loginSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const resetPasswordSchema = z.object({
  email: emailSchema,
  recoveryCode: recoveryCodeSchema,
  newPassword: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const confirmPasswordSchema = z.object({
  password: currentPasswordSchema,
});

export const updateAccountSchema = z.object({displayName: displayNameSchema});

export const createClassroomSchema = z.object({name: classroomNameSchema});

export const joinClassroomSchema = z.object({code: inviteCodeSchema});
