import {PDFString} from 'pdf-lib';
import {
  ASCENT,
  BLANK_GLYPH_ID,
  createGlyphlessFontFile,
  DESCENT,
  encodeWords,
  GLYPH_BOX,
  UNITS_PER_EM,
} from './glyphless_font';

const FONT_NAME = 'ScrawlbackGlyphless';
const SYMBOLIC_FLAG = 4;
const NOTDEF_CODE = 0;
const MAX_CODE = 0xffff;
const MAX_CMAP_SECTION_LENGTH = 100;

function formatWord(word) {
  return word.toString(16).padStart(4, '0');
}

function formatMapping({code, text}) {
  const codeUnits = text.split('').map(unit => formatWord(unit.charCodeAt(0)));
  return `<${formatWord(code)}> <${codeUnits.join('')}>`;
}

function formatToUnicodeMap(glyphs) {
  const sections = [];
  for (let start = 0; start < glyphs.length; start += MAX_CMAP_SECTION_LENGTH) {
    const mappings = glyphs
      .slice(start, start + MAX_CMAP_SECTION_LENGTH)
      .map(formatMapping);
    sections.push(`${mappings.length} beginbfchar`, ...mappings, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...sections,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

// The font of one document's text layer. Each pair of a text and a width gets its own two-byte
// code, so the glyphs lie over those that Skia drew, whatever their font, kerning or joining form.
export class PdfTextFont {
  constructor(context) {
    this.context = context;
    this.glyphsByKey = new Map();
    this.reference = null;
  }

  getReference() {
    this.reference ??= this.context.nextRef();
    return this.reference;
  }

  getCode(text, width) {
    const key = `${width} ${text}`;
    const {glyphsByKey} = this;
    if (!glyphsByKey.has(key) && glyphsByKey.size < MAX_CODE) {
      glyphsByKey.set(key, {code: glyphsByKey.size + 1, text, width});
    }
    return glyphsByKey.get(key)?.code ?? NOTDEF_CODE;
  }

  // glyphs is [{text, width}]. Returns the operand of Tj.
  encodeGlyphs(glyphs, fontSize) {
    const codes = glyphs.map(({text, width}) =>
      this.getCode(text, Math.round((UNITS_PER_EM * width) / fontSize)),
    );
    return `<${codes.map(formatWord).join('')}>`;
  }

  registerStream(content, entries) {
    return this.context.register(this.context.flateStream(content, entries));
  }

  registerDescriptor() {
    const fontFile = createGlyphlessFontFile();
    return this.context.register(
      this.context.obj({
        Type: 'FontDescriptor',
        FontName: FONT_NAME,
        Flags: SYMBOLIC_FLAG,
        FontBBox: GLYPH_BOX,
        Ascent: ASCENT,
        Descent: DESCENT,
        CapHeight: ASCENT,
        ItalicAngle: 0,
        StemV: 0,
        FontFile2: this.registerStream(fontFile, {Length1: fontFile.length}),
      }),
    );
  }

  // Call it after the last page. A document without text gets no font.
  embedFont() {
    if (!this.reference) {
      return;
    }
    const {context} = this;
    const glyphs = [...this.glyphsByKey.values()];
    const glyphIds = [0, ...glyphs.map(() => BLANK_GLYPH_ID)];
    const cidFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: FONT_NAME,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: this.registerDescriptor(),
      W: [1, glyphs.map(glyph => glyph.width)],
      CIDToGIDMap: this.registerStream(encodeWords(glyphIds)),
    });
    context.assign(
      this.reference,
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: FONT_NAME,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(cidFont)],
        ToUnicode: this.registerStream(formatToUnicodeMap(glyphs)),
      }),
    );
  }
}
