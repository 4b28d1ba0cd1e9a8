import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {PAGE_WIDTH} from '../src/ink/page_size';
import {decodeBitmap} from './pixels';

function convertToPageBounds([left, bottom, right, top], [width, height]) {
  const scale = PAGE_WIDTH / width;
  return {
    x: left * scale,
    y: (height - top) * scale,
    w: (right - left) * scale,
    h: (top - bottom) * scale,
  };
}

// Reads the file with pdf.js. Returns [{size, imageCount, links: [{url, bounds}], bitmap}], with
// size in PDF points, bounds in page points, and scale pixels of bitmap per page point.
export function readPdfPages(pdfBytes, scale = 1) {
  const output = execFileSync(
    process.execPath,
    [path.join(__dirname, 'pdf_reader.js'), String(scale)],
    {input: pdfBytes, encoding: 'utf8', maxBuffer: Infinity},
  );
  return JSON.parse(output).map(({size, imageCount, links, png}) => ({
    size,
    imageCount,
    links: links.map(({url, rect}) => ({
      url,
      bounds: convertToPageBounds(rect, size),
    })),
    bitmap: decodeBitmap(Buffer.from(png, 'base64')),
  }));
}
