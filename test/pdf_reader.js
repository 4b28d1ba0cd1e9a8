// node pdf_reader.js SCALE < file.pdf prints the document as JSON. pdf.js is an ES module that Jest cannot load.
const {buffer} = require('node:stream/consumers');

const PAGE_WIDTH = 768;
const pdfJsImport = import('pdfjs-dist/legacy/build/pdf.mjs');

async function rasterizePage(pdfDocument, page, scale) {
  const viewport = page.getViewport({
    scale: (PAGE_WIDTH * scale) / page.view[2],
  });
  const {canvas, context} = pdfDocument.canvasFactory.create(
    Math.round(viewport.width),
    Math.round(viewport.height),
  );
  await page.render({canvasContext: context, viewport}).promise;
  return canvas.toBuffer('image/png').toString('base64');
}

async function readPage(pdfDocument, page, scale) {
  const {OPS} = await pdfJsImport;
  const annotations = await page.getAnnotations();
  const {fnArray: operators} = await page.getOperatorList();
  const textContent = await page.getTextContent({disableNormalization: true});
  return {
    textItems: textContent.items.filter(item => item.str.trim() !== ''),
    size: page.view.slice(2),
    links: annotations.map(({url, rect}) => ({url, rect})),
    imageCount: operators.filter(code => code === OPS.paintImageXObject).length,
    png: await rasterizePage(pdfDocument, page, scale),
  };
}

async function printDocument(scale) {
  const {getDocument, VerbosityLevel} = await pdfJsImport;
  const pdfDocument = await getDocument({
    data: new Uint8Array(await buffer(process.stdin)),
    stopAtErrors: true,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber++) {
    const page = await pdfDocument.getPage(pageNumber);
    pages.push(await readPage(pdfDocument, page, scale));
  }
  const {info} = await pdfDocument.getMetadata();
  console.log(
    JSON.stringify({title: info.Title, language: info.Language, pages}),
  );
}

printDocument(Number(process.argv[2]));
