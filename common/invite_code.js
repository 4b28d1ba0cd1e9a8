import {removeInvisibleCharacters} from './invisible_characters.js';

// Uppercase letters and digits without the look-alikes O, 0, I and 1.
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;

const INVITE_CODE_PATTERN = new RegExp(
  `^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`,
);
const INVITE_CODE_WORD_PATTERN = new RegExp(
  `\\b[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}\\b`,
);
const APP_NAME = 'Scrawlback';
// ’ closes only ‘, because it is also an apostrophe.
const QUOTATION_PATTERN = /["“„”«»「」].*["“„”«»「」]|‘[^‘]*’/;
// Whitespace, hyphens and dashes. A Japanese keyboard's hyphen key types U+2212 or U+30FC.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212\u30FC-]/g;

// Converts a typed invite or recovery code to its stored form: ' abc-def ' gives 'ABCDEF'.
// NFKC maps the full-width characters of CJK keyboards to ASCII.
export function normalizeCode(text) {
  return removeInvisibleCharacters(text)
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase();
}

// text is a typed code, or a whole message, because messaging apps copy only whole messages. In every
// language, an invitation has its code after APP_NAME and quotes the classroom's name, which can
// resemble a code.
export function extractInviteCode(text) {
  const unquotedText = text.replace(QUOTATION_PATTERN, ' ');
  const textAfterAppName = unquotedText.split(APP_NAME)[1] ?? '';
  const match =
    INVITE_CODE_WORD_PATTERN.exec(textAfterAppName) ??
    INVITE_CODE_WORD_PATTERN.exec(text);
  return match ? match[0] : normalizeCode(text);
}

export function isInviteCode(text) {
  return INVITE_CODE_PATTERN.test(text);
}
