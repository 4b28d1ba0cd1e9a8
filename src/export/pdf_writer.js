import {buildVideoUrl, isVideoId} from '@scrawlback/common/lecture_link.js';
import {PageSizes, PDFDocument, PDFName, PDFString} from 'pdf-lib';
import {getItemBounds} from '../ink/item_bounds';
import {PAGE_BOUNDS, PAGE_HEIGHT, PAGE_WIDTH} from '../ink/page_size';
import {getBackground} from '../rendering/backgrounds';
import {createRectPath} from '../rendering/path_data';
import {forEachInTimeSlices, yieldToEventLoop} from '../rendering/time_slicing';
import {AppError} from '../utils/app_error';
import {PdfContent} from './pdf_content';
import {PdfImages} from './pdf_images';
import {formatNumbers} from './pdf_operators';
import {listElementsInReadingOrder, PdfTextLayer} from './pdf_text_layer';

const [A4_WIDTH, A4_HEIGHT] = PageSizes.A4;
const PDF_SCALE = A4_WIDTH / PAGE_WIDTH;
// PDF's y axis points up.
const PAGE_MATRIX = [PDF_SCALE, 0, 0, -PDF_SCALE, 0, A4_HEIGHT];
// Nobody writes during an export, so slices only have to keep Cancel responsive.
const SLICE_DURATION_MS = 50;

export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new AppError('export_cancelled', 'signal was aborted');
  }
}

function forEachUntilCancelled(items, signal, writeItem) {
  return forEachInTimeSlices(
    items,
    item => {
      throwIfCancelled(signal);
      writeItem(item);
    },
    SLICE_DURATION_MS,
  );
}

function createLinkAnnotation(chip) {
  const {x, y, w, h} = getItemBounds(chip);
  const url = buildVideoUrl(chip.payload.videoId, chip.payload.seconds);
  return {
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [
      PDF_SCALE * x,
      A4_HEIGHT - PDF_SCALE * (y + h),
      PDF_SCALE * (x + w),
      A4_HEIGHT - PDF_SCALE * y,
    ],
    Border: [0, 0, 0],
    A: {S: 'URI', URI: PDFString.of(url)},
  };
}

class PdfPageWriter {
  constructor(pdfDocument, services) {
    this.pdfDocument = pdfDocument;
    this.fonts = services.fonts;
    this.images = new PdfImages(pdfDocument, services);
    this.textLayer = new PdfTextLayer(pdfDocument.context, services.fonts);
    this.backgroundReferences = {};
  }

  // Returns the reference of a form object that all pages with this background share.
  embedBackground(name) {
    const {paperColor, primitives} = getBackground(name);
    const content = new PdfContent(this.images, this.fonts);
    content.drawPath({path: createRectPath(PAGE_BOUNDS), fill: paperColor});
    content.drawPrimitives(primitives);
    return content.registerStream(this.pdfDocument.context, {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, PAGE_WIDTH, PAGE_HEIGHT],
      Resources: content.resources,
    });
  }

  async writePage(background, items, signal) {
    for (const image of items.filter(item => item.kind === 'image')) {
      await this.images.embedFile(image.payload.fileName);
      throwIfCancelled(signal);
    }
    this.backgroundReferences[background] ??= this.embedBackground(background);
    const content = new PdfContent(this.images, this.fonts);
    content.writeLine(`${formatNumbers(...PAGE_MATRIX)} cm`);
    content.drawObject(this.backgroundReferences[background]);
    await forEachUntilCancelled(items, signal, item => content.drawItem(item));
    await forEachUntilCancelled(
      listElementsInReadingOrder(items),
      signal,
      element => this.textLayer.writeElement(content, element),
    );

    const {context} = this.pdfDocument;
    // PDFString does not escape its text, so only a well-formed id goes into a link.
    const links = items
      .filter(
        item => item.kind === 'timestamp' && isVideoId(item.payload.videoId),
      )
      .map(chip => context.register(context.obj(createLinkAnnotation(chip))));
    const {node} = this.pdfDocument.addPage(PageSizes.A4);
    node.set(PDFName.Contents, content.registerStream(context));
    node.set(PDFName.Resources, context.obj(content.resources));
    node.set(PDFName.Annots, context.obj(links));
  }
}

// services is {fonts, files}, and language is a BCP 47 tag. Each of pages has a background, and
// readItems(page) returns its items in z order; one page is read at a time. onProgress(fraction)
// follows each page.
// Resolves to {bytes, missingImageCount}, or rejects with export_cancelled once signal aborts.
export async function writePdf(
  services,
  {title, language, pages, readItems, onProgress, signal},
) {
  const pdfDocument = await PDFDocument.create();
  pdfDocument.setTitle(title, {showInWindowTitleBar: true});
  pdfDocument.setLanguage(language);
  pdfDocument.setCreator('Scrawlback');
  const writer = new PdfPageWriter(pdfDocument, services);
  for (const [index, page] of pages.entries()) {
    await yieldToEventLoop();
    throwIfCancelled(signal);
    await writer.writePage(page.background, readItems(page), signal);
    onProgress?.((index + 1) / pages.length);
  }
  writer.textLayer.font.embedFont();
  const bytes = await pdfDocument.save({useObjectStreams: false});
  throwIfCancelled(signal);
  return {bytes, missingImageCount: writer.images.missingFileCount};
}
