import hersheyFonts from 'hersheytext/hersheytext.min.json';

const FIRST_CHARACTER_CODE = 33;
const BASELINE_Y = 22;
// Print letters are larger than cursive ones in the font data.
const PRINT_SCALE = 0.78;
// A cursive letter starts left of its origin, where it would touch a capital.
const CAPITAL_GAP = 2.5;

// A symbol's font, and the ASCII character at its index in that font.
const SYMBOLS = {
  θ: ['greek', 'q'],
  λ: ['greek', 'l'],
  μ: ['greek', 'm'],
  '·': ['mathlow', '$'],
  '×': ['mathlow', '#'],
  '≠': ['mathlow', '?'],
  '→': ['mathlow', 'i'],
  '⊥': ['mathlow', 'z'],
};

function parsePolylines(pathData, scale) {
  return pathData
    .split('M')
    .slice(1)
    .map(subpath =>
      [...subpath.matchAll(/(-?\d+),(-?\d+)/g)].map(([, x, y]) => [
        x * scale,
        (y - BASELINE_Y) * scale,
      ]),
    );
}

// Returns {polylines, advance}, with the origin on the baseline. As in most handwriting, only
// lowercase letters are cursive.
export function getGlyph(character, {isCursive}) {
  const usesCursive = isCursive && /[a-z]/.test(character);
  const [fontName, asciiCharacter] = SYMBOLS[character] ?? [
    usesCursive ? 'cursive' : 'futural',
    character,
  ];
  const glyphIndex = asciiCharacter.charCodeAt(0) - FIRST_CHARACTER_CODE;
  const {d: pathData, o: halfAdvance} =
    hersheyFonts[fontName].chars[glyphIndex];
  const scale = usesCursive ? 1 : PRINT_SCALE;
  return {
    polylines: parsePolylines(pathData, scale),
    advance:
      2 * halfAdvance * scale + (isCursive && !usesCursive ? CAPITAL_GAP : 0),
    isCursive: usesCursive,
  };
}
