// Path separators, characters that Windows or URLs reserve, and control and direction characters.
const UNSAFE_PATTERN = /[/\\:*?"<>|#%\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
// At four bytes a character, this stays below the usual limit of 255 bytes.
const MAX_CHARACTER_COUNT = 60;
const DEFAULT_BASE_NAME = 'Scrawlback';

export function createPdfFileName(title) {
  const safeTitle = title
    .replace(UNSAFE_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = [...safeTitle]
    .slice(0, MAX_CHARACTER_COUNT)
    .join('')
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE_PATTERN, '_$&');
  return `${baseName || DEFAULT_BASE_NAME}.pdf`;
}
