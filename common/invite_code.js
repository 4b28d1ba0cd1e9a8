// Uppercase letters and digits without the look-alikes O, 0, I and 1.
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;

const INVITE_CODE_PATTERN = new RegExp(
  `^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`,
);
// Whitespace, dashes, and the invisible direction marks that messengers add to copied text.
const SEPARATOR_PATTERN = /[\s\u200B-\u2015\u202A-\u202E\u2066-\u2069-]/g;

// Converts a typed invite or recovery code to its stored form: ' abc-def ' gives 'ABCDEF'.
// NFKC maps the full-width characters of CJK keyboards to ASCII.
export function normalizeCode(text) {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
}

export function isInviteCode(text) {
  return INVITE_CODE_PATTERN.test(text);
}
