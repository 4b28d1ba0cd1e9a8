function openFileDialog({accept = '', multiple = false}) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

async function encodeImage(file, maxEdgePx) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const mimeType = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
  const bytes = await readBlobBytes(
    await canvas.convertToBlob({type: mimeType}),
  );
  return {bytes, width, height, mimeType};
}

export async function chooseImages({maxCount, maxEdgePx}) {
  const files = await openFileDialog({
    accept: 'image/*',
    multiple: maxCount > 1,
  });
  return Promise.all(files.map(file => encodeImage(file, maxEdgePx)));
}

export async function chooseFile() {
  const [file] = await openFileDialog({});
  return file ? readBlobBytes(file) : null;
}

export function downloadFile(url, fileName) {
  Object.assign(document.createElement('a'), {
    href: url,
    download: fileName,
  }).click();
}
