import {PAGE_HEIGHT, PAGE_WIDTH} from '../ink/page_size';
import {isRightToLeftText, layoutParagraph} from '../rendering/paragraph';

// No page shows more of a text block than this, at any rotation.
export const MAX_TEXT_HEIGHT = Math.hypot(PAGE_WIDTH, PAGE_HEIGHT);

// One code point, after any joiners. PDF readers drop a joiner that is a glyph of its own.
const GLYPH_PATTERN = /\p{Cf}*./gsu;
// PDF readers give nonspacing marks and format characters no width, whatever the font says.
const SPACING_PATTERN = /[^\p{Mn}\p{Cf}]/u;

// Returns [{text, x, width}] in logical order. Hermes has no Intl.Segmenter, but Skia returns no
// rectangle until the range holds a whole grapheme. Its indices count UTF-16 code units.
function measureGraphemes(paragraph, text, line) {
  const graphemes = [];
  let start = line.startIndex;
  for (let end = start + 1; end <= line.endExcludingWhitespaces; end++) {
    const rects = paragraph.getRectsForRange(start, end);
    if (rects.length > 0) {
      graphemes.push({
        text: text.slice(start, end),
        x: Math.min(...rects.map(rect => rect.x)),
        width: rects.reduce((sum, rect) => sum + rect.width, 0),
      });
      start = end;
    }
  }
  return graphemes;
}

function getCenterX({x, width}) {
  return x + width / 2;
}

// Returns [{text, width}] from left to right.
function splitGrapheme(grapheme) {
  const texts = grapheme.text.match(GLYPH_PATTERN);
  const spacingTexts = texts.filter(text => SPACING_PATTERN.test(text));
  const glyphs = texts.map(text => ({
    text,
    width: spacingTexts.includes(text)
      ? grapheme.width / spacingTexts.length
      : 0,
  }));
  return isRightToLeftText(grapheme.text) ? glyphs.reverse() : glyphs;
}

// Returns the lines as Skia draws them: [{x, baseline, glyphs: [{text, width}]}], relative to the
// block. Glyphs run from left to right, from which a PDF reader restores the order of Arabic.
export function measureTextLines(textBlock, fonts) {
  const paragraph = layoutParagraph(textBlock, fonts);
  return paragraph
    .getLineMetrics()
    .filter(line => line.baseline <= MAX_TEXT_HEIGHT)
    .map(line => ({
      x: line.left,
      baseline: line.baseline,
      glyphs: measureGraphemes(paragraph, textBlock.text, line)
        .sort((first, second) => getCenterX(first) - getCenterX(second))
        .flatMap(splitGrapheme),
    }))
    .filter(line => line.glyphs.length > 0);
}
