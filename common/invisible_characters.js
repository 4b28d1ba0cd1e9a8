// Zero-width characters, fillers, and the soft hyphens and direction marks that other apps add to
// copied text.
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\u3164\uFEFF]/g;

export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}
