import {Skia, TextAlign, TextDirection} from '@shopify/react-native-skia';
import {LRUCache} from 'lru-cache';

// Line height as a multiple of the font size.
export const LINE_HEIGHT = 1.35;

const UNBOUNDED_WIDTH = 100000;
const LETTER_PATTERN = /\p{L}/u;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

// A process has one set of fonts, so they are not part of the key.
const paragraphs = new LRUCache({
  max: 512,
  dispose: paragraph => paragraph.dispose(),
});

// The first letter decides, whatever the language of the interface.
export function isRightToLeftText(text) {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter);
}

export function isRightToLeftBlock({text, forcesLeftToRight}) {
  return !forcesLeftToRight && isRightToLeftText(text);
}

// Equal for text blocks that look the same at the same width.
export function getParagraphKey({
  text,
  fontSize,
  color,
  maxLines,
  forcesLeftToRight,
}) {
  return [fontSize, color, maxLines, forcesLeftToRight, text].join(' ');
}

function buildParagraph(textBlock, fonts) {
  const {text, fontSize, color = '#000000', maxLines} = textBlock;
  const style = {
    textAlign: TextAlign.Start,
    textDirection: isRightToLeftBlock(textBlock)
      ? TextDirection.RTL
      : TextDirection.LTR,
    replaceTabCharacters: true,
    ...(maxLines && {maxLines, ellipsis: '…'}),
  };
  // The native binding counts its arguments and rejects a null provider.
  const builder = fonts.fontProvider
    ? Skia.ParagraphBuilder.Make(style, fonts.fontProvider)
    : Skia.ParagraphBuilder.Make(style);
  builder.pushStyle({
    color: Skia.Color(color),
    fontFamilies: fonts.fontFamilies,
    fontSize,
    heightMultiplier: LINE_HEIGHT,
    halfLeading: true,
  });
  builder.addText(text);
  const paragraph = builder.build();
  // Only CanvasKit's builder has this method; the native one is garbage collected.
  builder.dispose?.();
  return paragraph;
}

// Returns a laid-out SkParagraph that a cache owns: use it at once, and do not keep or dispose it.
// textBlock is {text, fontSize, color?, width?, maxLines?, forcesLeftToRight?}. Without width, the
// text does not wrap.
export function layoutParagraph(textBlock, fonts) {
  const key = getParagraphKey(textBlock);
  let paragraph = paragraphs.get(key);
  if (!paragraph) {
    paragraph = buildParagraph(textBlock, fonts);
    paragraphs.set(key, paragraph);
  }
  paragraph.layout(textBlock.width ?? UNBOUNDED_WIDTH);
  return paragraph;
}

// Takes the arguments of layoutParagraph. Empty text is one line high.
export function measureTextHeight(textBlock, fonts) {
  const height = textBlock.text
    ? layoutParagraph(textBlock, fonts).getHeight()
    : 0;
  return Math.ceil(Math.max(height, textBlock.fontSize * LINE_HEIGHT));
}
