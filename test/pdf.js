import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {writePdf} from '../src/export/pdf_writer';
import {PAGE_WIDTH} from '../src/ink/page_size';
import {decodeBitmap} from './pixels';
import {createRenderingServices} from './rendering';

function convertToPageBounds([left, bottom, right, top], [width, height]) {
  const scale = PAGE_WIDTH / width;
  return {
    x: left * scale,
    y: (height - top) * scale,
    w: (right - left) * scale,
    h: (top - bottom) * scale,
  };
}

// x and y are the left end of the baseline, and rotation is in degrees clockwise.
function convertToPageText({str, transform, width}, [pageWidth, pageHeight]) {
  const scale = PAGE_WIDTH / pageWidth;
  const [directionX, directionY, , , x, y] = transform;
  return {
    text: str,
    x: x * scale,
    y: (pageHeight - y) * scale,
    w: width * scale,
    fontSize: Math.hypot(directionX, directionY) * scale,
    rotation: (Math.atan2(-directionY, directionX) * 180) / Math.PI,
  };
}

function convertPage({size, imageCount, links, textItems, png}) {
  return {
    size,
    imageCount,
    links: links.map(({url, rect}) => ({
      url,
      bounds: convertToPageBounds(rect, size),
    })),
    texts: textItems.map(item => convertToPageText(item, size)),
    bitmap: decodeBitmap(Buffer.from(png, 'base64')),
  };
}

// Reads the file with pdf.js. Returns {title, language, pages}; see readPdfPages.
export function readPdfDocument(pdfBytes, scale = 1) {
  const output = execFileSync(
    process.execPath,
    [path.join(__dirname, 'pdf_reader.js'), String(scale)],
    {input: pdfBytes, encoding: 'utf8', maxBuffer: Infinity},
  );
  const {title, language, pages} = JSON.parse(output);
  return {title, language, pages: pages.map(convertPage)};
}

// Returns [{size, imageCount, links: [{url, bounds}], texts, bitmap}], with size in PDF points,
// other lengths in page points, and scale pixels of bitmap per page point.
export function readPdfPages(pdfBytes, scale) {
  return readPdfDocument(pdfBytes, scale).pages;
}

// Each of pages is {items, background}, both optional.
export function exportPages(
  pages,
  {services = createRenderingServices(), ...options} = {},
) {
  return writePdf(services, {
    title: 'Week 1',
    language: 'en',
    pages: pages.map(page => ({background: 'plain', items: [], ...page})),
    readItems: page => page.items,
    ...options,
  });
}

export async function exportAndRead(pages, scale) {
  return readPdfPages((await exportPages(pages)).bytes, scale);
}
