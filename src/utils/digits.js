// The code points of zero in the Arabic, Persian, Devanagari, Bengali and Thai digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function convertToAsciiDigit(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero ? String(codePoint - zero) : character;
}

export function convertToAsciiDigits(text) {
  return [...text].map(convertToAsciiDigit).join('');
}

// Converts full-width characters, and the digits of the app's languages, to ASCII.
export function normalizeDigits(text) {
  return convertToAsciiDigits(text.normalize('NFKC'));
}
