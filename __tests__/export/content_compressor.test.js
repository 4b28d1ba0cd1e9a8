import {inflateSync} from 'node:zlib';
import fc from 'fast-check';
import {ContentCompressor} from '../../src/export/content_compressor';

function compressTexts(texts) {
  const compressor = new ContentCompressor();
  texts.forEach(text => compressor.writeText(text));
  return compressor.finishStream();
}

// Node's zlib also verifies the checksum.
function decompressText(bytes) {
  return inflateSync(bytes).toString('latin1');
}

describe('ContentCompressor', () => {
  it('writes any ASCII texts so that zlib restores them', () => {
    const textLists = fc.array(fc.string({unit: 'binary-ascii'}));

    fc.assert(
      fc.property(textLists, texts => {
        expect(decompressText(compressTexts(texts))).toBe(texts.join(''));
      }),
      {seed: 1, numRuns: 500},
    );
  });

  it('keeps the checksum exact for a text of a million characters', () => {
    const text = '~'.repeat(1e6);

    expect(decompressText(compressTexts([text, text]))).toHaveLength(2e6);
  });

  it('more than halves the size of coordinates', () => {
    const vertices = Array.from(
      {length: 1000},
      (_, index) => ` ${index} ${(37 * index) % 1000} l`,
    );

    expect(compressTexts(vertices).length).toBeLessThan(
      vertices.join('').length / 2,
    );
  });
});
