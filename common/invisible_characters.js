// Zero-width characters, and the direction marks that other apps add to copied text.
const INVISIBLE_CHARACTER_PATTERN =
  /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}
