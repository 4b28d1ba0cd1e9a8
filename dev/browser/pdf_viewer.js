import {useEffect, useEffectEvent, useRef} from 'react';
import {ScrollView} from 'react-native';

const RENDER_SCALE = 2;
const PAGE_STYLE =
  'display: block; width: min(100% - 32px, 820px); margin: 16px auto';

let libraryPromise = null;

// pdf.js uses syntax that Metro cannot bundle, so the browser loads it as a module.
function loadPdfLibrary() {
  libraryPromise ??= new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), {
      type: 'module',
      src: '/pdfjs/pdf.mjs',
      onload: () => resolve(window.pdfjsLib),
      onerror: reject,
    });
    document.head.append(script);
  });
  return libraryPromise;
}

async function renderPages(uri, container) {
  const {getDocument, GlobalWorkerOptions} = await loadPdfLibrary();
  GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.mjs';
  const pdf = await getDocument(uri).promise;
  for (
    let pageNumber = 1;
    pageNumber <= pdf.numPages && container.isConnected;
    pageNumber++
  ) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: RENDER_SCALE});
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      style: PAGE_STYLE,
    });
    await page.render({canvasContext: canvas.getContext('2d'), viewport})
      .promise;
    container.append(canvas);
  }
  await pdf.destroy();
}

export function BrowserPdfViewer({uri, style, onError}) {
  const containerRef = useRef(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    renderPages(uri, containerRef.current).catch(error => handleError(error));
  }, [uri]);

  return (
    <ScrollView testID="pdf-viewer" style={style}>
      <div key={uri} ref={containerRef} />
    </ScrollView>
  );
}
