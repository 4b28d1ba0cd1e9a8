import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
} from '@shopify/react-native-skia';
import {inflateBounds} from '../ink/item_bounds';
import {readImageFile} from '../rendering/image_cache';
import {
  getParagraphKey,
  isRightToLeftBlock,
  layoutParagraph,
} from '../rendering/paragraph';
import {createAreaImage} from '../rendering/skia_objects';
import {MAX_TEXT_HEIGHT} from './text_lines';

// Skia does all encoding here. pdf-lib's embedPng would decode and compress every pixel in JavaScript.

const JPEG_QUALITY = 92;
const JPEG_FIRST_BYTE = 0xff;
const PNG_SIGNATURE_LENGTH = 8;
const PNG_DATA_CHUNK_TYPE = 0x49444154;
// For 18-point text, about 330 pixels per inch on A4.
const TEXT_PIXELS_PER_EM = 64;
const MAX_TEXT_PIXEL_COUNT = 8e6;

// Joins a PNG file's IDAT chunks, which PDF's FlateDecode filter reads as they are.
function extractPngData(pngBytes) {
  const view = new DataView(pngBytes.buffer, pngBytes.byteOffset);
  const data = new Uint8Array(pngBytes.length);
  let dataLength = 0;
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset < pngBytes.length) {
    // A chunk is a 4-byte length, a 4-byte type, its content and a 4-byte checksum.
    const length = view.getUint32(offset);
    if (view.getUint32(offset + 4) === PNG_DATA_CHUNK_TYPE) {
      data.set(pngBytes.subarray(offset + 8, offset + 8 + length), dataLength);
      dataLength += length;
    }
    offset += 12 + length;
  }
  return data.subarray(0, dataLength);
}

// CanvasKit cannot read pixels as Alpha_8.
function readAlpha(image, size) {
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  const pixelCount = size.width * size.height;
  const alpha = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    alpha[index] = pixels[4 * index + 3];
  }
  return alpha;
}

function encodeAlpha(image) {
  const size = {width: image.width(), height: image.height()};
  const alphaData = Skia.Data.fromBytes(readAlpha(image, size));
  const grayImage = Skia.Image.MakeImage(
    {...size, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque},
    alphaData,
    size.width,
  );
  const pngBytes = grayImage.encodeToBytes();
  grayImage.dispose();
  alphaData.dispose();
  return extractPngData(pngBytes);
}

function encodeColors(image, backgroundColor) {
  const bounds = {x: 0, y: 0, w: image.width(), h: image.height()};
  const opaqueImage = createAreaImage(bounds, 1, canvas => {
    canvas.clear(Skia.Color(backgroundColor));
    canvas.drawImage(image, 0, 0);
  });
  const jpegBytes = opaqueImage.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  opaqueImage.dispose();
  return jpegBytes;
}

// The area that the text covers, relative to its block, with room for glyphs that overhang.
function getTextBounds(textBlock, paragraph) {
  const w = paragraph.getLongestLine();
  const h = Math.min(paragraph.getHeight(), MAX_TEXT_HEIGHT);
  const x = isRightToLeftBlock(textBlock) ? textBlock.width - w : 0;
  return inflateBounds({x, y: 0, w, h}, textBlock.fontSize / 2);
}

// The image objects of one document. Each file and each text is embedded once.
export class PdfImages {
  constructor(pdfDocument, {fonts, files}) {
    this.pdfDocument = pdfDocument;
    this.fonts = fonts;
    this.files = files;
    this.referencesByFileName = new Map();
    this.textImagesByKey = new Map();
    this.missingFileCount = 0;
  }

  // Returns null if embedFile found no readable file.
  getFileReference(fileName) {
    return this.referencesByFileName.get(fileName);
  }

  async embedFile(fileName) {
    if (this.referencesByFileName.has(fileName)) {
      return;
    }
    const file = await readImageFile(this.files, fileName);
    let reference = null;
    if (!file) {
      this.missingFileCount += 1;
    } else if (file.bytes[0] === JPEG_FIRST_BYTE) {
      reference = (await this.pdfDocument.embedJpg(file.bytes)).ref;
    } else {
      reference = this.embedTransparentImage(file.image, '#FFFFFF');
    }
    file?.image.dispose();
    this.referencesByFileName.set(fileName, reference);
  }

  // pdf-lib cannot shape text, so Skia draws it. Returns {reference, bounds}.
  embedText(textBlock) {
    const {width, fontSize, color} = textBlock;
    const key = `${width} ${getParagraphKey(textBlock)}`;
    if (!this.textImagesByKey.has(key)) {
      const paragraph = layoutParagraph(textBlock, this.fonts);
      const bounds = getTextBounds(textBlock, paragraph);
      const scale = Math.min(
        TEXT_PIXELS_PER_EM / fontSize,
        Math.sqrt(MAX_TEXT_PIXEL_COUNT / (bounds.w * bounds.h)),
      );
      const image = createAreaImage(bounds, scale, canvas =>
        paragraph.paint(canvas, 0, 0),
      );
      const reference = this.embedTransparentImage(image, color);
      image.dispose();
      this.textImagesByKey.set(key, {reference, bounds});
    }
    return this.textImagesByKey.get(key);
  }

  // Transparent pixels get edgeColor, which a viewer blends into the edges when it resamples.
  embedTransparentImage(image, edgeColor) {
    const {context} = this.pdfDocument;
    const commonEntries = {
      Type: 'XObject',
      Subtype: 'Image',
      Width: image.width(),
      Height: image.height(),
      BitsPerComponent: 8,
    };
    const mask = context.stream(encodeAlpha(image), {
      ...commonEntries,
      ColorSpace: 'DeviceGray',
      Filter: 'FlateDecode',
      DecodeParms: {Predictor: 15, Columns: image.width()},
    });
    return context.register(
      context.stream(encodeColors(image, edgeColor), {
        ...commonEntries,
        ColorSpace: 'DeviceRGB',
        Filter: 'DCTDecode',
        SMask: context.register(mask),
      }),
    );
  }
}
