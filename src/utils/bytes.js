export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(
    chunks.reduce((length, chunk) => length + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function formatHex(arrayBuffer) {
  return Array.from(new Uint8Array(arrayBuffer), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
