// Like fetch, but options.signal is required and also ends a read of the body. On Android, Expo's
// text() and arrayBuffer() never settle if the request fails or is aborted after the headers.
export async function fetchAbortably(url, options) {
  const abortPromise = new Promise((_resolve, reject) => {
    options.signal.addEventListener('abort', () =>
      reject(new Error(`The request to ${url} was aborted`)),
    );
  });
  const response = await Promise.race([fetch(url, options), abortPromise]);
  return {
    status: response.status,
    headers: response.headers,
    text: () => Promise.race([response.text(), abortPromise]),
    arrayBuffer: () => Promise.race([response.arrayBuffer(), abortPromise]),
  };
}
