// A TrueType font whose glyphs paint nothing, with the tables that a PDF's CID font needs. Each
// table is a list of 16-bit words, and the comments are the OpenType specification's field names.

export const UNITS_PER_EM = 1000;
// A reader highlights selected text between these heights.
export const ASCENT = 900;
export const DESCENT = -250;
const GLYPH_WIDTH = 500;
export const GLYPH_BOX = [0, DESCENT, GLYPH_WIDTH, ASCENT];
// Glyph 0 is the required .notdef.
export const BLANK_GLYPH_ID = 1;
const GLYPH_COUNT = 2;
const VERSION_1 = [1, 0];

function splitUint32(value) {
  return [value >>> 16, value & 0xffff];
}

// One contour without area, along the diagonal of GLYPH_BOX. PDFium skips text that has no extent.
const BLANK_GLYPH = [
  1, // numberOfContours
  GLYPH_BOX, // xMin, yMin, xMax, yMax
  1, // endPtsOfContours
  0, // instructionLength
  0x0101, // flags: two points on the curve
  [0, GLYPH_WIDTH], // xCoordinates, each relative to the previous one
  [DESCENT, ASCENT - DESCENT], // yCoordinates
].flat();

// In the order of their tags.
const TABLES = {
  glyf: BLANK_GLYPH,
  head: [
    VERSION_1,
    VERSION_1, // fontRevision
    splitUint32(0), // checksumAdjustment, which PDF readers ignore
    splitUint32(0x5f0f3cf5), // magicNumber
    0, // flags
    UNITS_PER_EM,
    Array(8).fill(0), // created, modified
    GLYPH_BOX,
    0, // macStyle
    1, // lowestRecPPEM
    2, // fontDirectionHint
    0, // indexToLocFormat: loca counts words
    0, // glyphDataFormat
  ].flat(),
  hhea: [
    VERSION_1,
    [ASCENT, DESCENT, 0], // ascender, descender, lineGap
    GLYPH_WIDTH, // advanceWidthMax
    [0, 0, GLYPH_WIDTH], // minLeftSideBearing, minRightSideBearing, xMaxExtent
    [1, 0, 0], // caretSlopeRise, caretSlopeRun, caretOffset
    Array(5).fill(0), // reserved, metricDataFormat
    GLYPH_COUNT, // numberOfHMetrics
  ].flat(),
  hmtx: [GLYPH_WIDTH, 0, GLYPH_WIDTH, 0],
  loca: [0, 0, BLANK_GLYPH.length],
  maxp: [
    VERSION_1,
    GLYPH_COUNT,
    [2, 1], // maxPoints, maxContours
    [0, 0], // maxCompositePoints, maxCompositeContours
    1, // maxZones
    Array(8).fill(0), // The limits of instructions and components
  ].flat(),
};

// The sum of the table's 32-bit values.
function computeChecksum(words) {
  return words.reduce(
    (sum, word, index) =>
      (sum + (index % 2 === 0 ? word << 16 : word & 0xffff)) >>> 0,
    0,
  );
}

// Returns 16-bit words as big-endian bytes.
export function encodeWords(words) {
  return Uint8Array.from(words.flatMap(word => [word >> 8, word]));
}

function encodeTag(tag) {
  return [0, 2].map(
    index => (tag.charCodeAt(index) << 8) | tag.charCodeAt(index + 1),
  );
}

export function createGlyphlessFontFile() {
  const tables = Object.entries(TABLES);
  // sfntVersion, numTables, and searchRange, entrySelector and rangeShift for six tables.
  const directory = [...VERSION_1, tables.length, 64, 2, 32];
  const directoryByteCount = 12 + 16 * tables.length;
  const body = [];
  for (const [tag, words] of tables) {
    directory.push(
      ...encodeTag(tag),
      ...splitUint32(computeChecksum(words)),
      ...splitUint32(directoryByteCount + 2 * body.length),
      ...splitUint32(2 * words.length),
    );
    const padding = words.length % 2 === 0 ? [] : [0];
    body.push(...words, ...padding);
  }
  return encodeWords([...directory, ...body]);
}
