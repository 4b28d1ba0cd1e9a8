// Latin, Greek and Cyrillic accents. Thai and Indic marks are vowels, so they stay.
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(ACCENT_PATTERN, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
