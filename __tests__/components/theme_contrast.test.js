import {
  COVER_COLORS,
  DARK_COLORS,
  LIGHT_COLORS,
} from '../../src/components/theme/palette';

// WCAG 2 level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'surface', 'raised'];
const TEXT_PAIRS = [
  ...[...SURFACES, 'accentSurface', 'dangerSurface'].flatMap(surface =>
    ['text', 'secondaryText', 'accent', 'danger'].map(text => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onTimestamp', 'timestamp'],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('has legible %s on %s', (text, surface) => {
    expect(
      computeContrast(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(SURFACES)('has visible field outlines on %s', surface => {
    expect(
      computeContrast(colors.outline, colors[surface]),
    ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

it.each(Object.entries(COVER_COLORS))(
  'has legible text on the %s cover',
  (_colorName, coverColor) => {
    expect(
      computeContrast(LIGHT_COLORS.onCover, coverColor),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
