export function createFakeFileTransfer({files, fetch, FormData, Blob}) {
  return {
    async uploadFile({
      url,
      headers,
      path,
      fileName,
      mimeType,
      onProgress,
      signal,
    }) {
      const body = new FormData();
      body.append(
        'file',
        new Blob([await files.readBytes(path)], {type: mimeType}),
        encodeURIComponent(fileName),
      );
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body,
        signal,
      });
      onProgress?.(1);
      return {status: response.status, body: await response.text()};
    },
    async downloadFile({url, headers, path, onProgress, signal}) {
      const response = await fetch(url, {headers, signal});
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (response.status === 200) {
        await files.writeBytes(path, bytes);
        onProgress?.(1);
      }
      return {status: response.status};
    },
  };
}
