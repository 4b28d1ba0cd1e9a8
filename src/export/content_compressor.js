import {mergeUint8Arrays} from 'pdf-lib';

// A content stream is mostly coordinates, which rarely repeat. A general compressor's search for
// repeats saves little there and takes most of an export's time on Hermes, so this one only
// applies a constant Huffman code. The output is zlib (RFC 1950) with one DEFLATE block (RFC 1951).

const ZLIB_HEADER = [0x78, 0x01];
const ADLER_MODULUS = 65521;
const END_OF_BLOCK = 256;
const MAX_CODE_LENGTH = 12;
// Decoders require a complete code, which takes 11 unused symbols after END_OF_BLOCK.
const SYMBOL_COUNT = 268;

function getCodeLength(symbol) {
  const character = String.fromCharCode(symbol);
  if (character === ' ') {
    return 2;
  }
  return '0123456789l'.includes(character) ? 4 : MAX_CODE_LENGTH;
}

// DEFLATE packs Huffman codes from their highest bit, and all other values from their lowest.
function reverseBits(value, bitCount) {
  let reversedValue = 0;
  for (let index = 0; index < bitCount; index++) {
    reversedValue = (reversedValue << 1) | ((value >> index) & 1);
  }
  return reversedValue;
}

// Returns the canonical Huffman code of each symbol, with its bits reversed.
function createCodes(codeLengths) {
  const codes = codeLengths.map(() => 0);
  let nextCode = 0;
  for (let length = 1; length <= MAX_CODE_LENGTH; length++) {
    nextCode <<= 1;
    for (let symbol = 0; symbol < SYMBOL_COUNT; symbol++) {
      if (codeLengths[symbol] === length) {
        codes[symbol] = reverseBits(nextCode++, length);
      }
    }
  }
  return codes;
}

const CODE_LENGTHS = Array.from({length: SYMBOL_COUNT}, (_, symbol) =>
  getCodeLength(symbol),
);
const CODES = createCodes(CODE_LENGTHS);

export class ContentCompressor {
  constructor() {
    this.chunks = [Uint8Array.from(ZLIB_HEADER)];
    // The lowest pendingBitCount bits of pendingBits are not in a chunk yet.
    this.pendingBits = 0;
    this.pendingBitCount = 0;
    this.adlerLow = 1;
    this.adlerHigh = 0;
    this.writeBlockHeader();
  }

  writeBits(value, bitCount) {
    this.pendingBits |= value << this.pendingBitCount;
    this.pendingBitCount += bitCount;
    while (this.pendingBitCount >= 8) {
      this.chunks.push(Uint8Array.of(this.pendingBits));
      this.pendingBits >>= 8;
      this.pendingBitCount -= 8;
    }
  }

  // The field names are those of RFC 1951, section 3.2.7.
  writeBlockHeader() {
    this.writeBits(1, 1); // BFINAL
    this.writeBits(2, 2); // BTYPE: dynamic Huffman codes
    this.writeBits(SYMBOL_COUNT - 257, 5); // HLIT
    this.writeBits(0, 5); // HDIST: one distance code
    this.writeBits(15, 4); // HCLEN: all 19 code length codes
    // The three repeat codes are unused, and the lengths 0..15 take four bits each.
    [0, 0, 0, ...Array(16).fill(4)].forEach(length =>
      this.writeBits(length, 3),
    );
    // The last length is that of the distance code, which is unused too.
    [...CODE_LENGTHS, 1].forEach(length =>
      this.writeBits(reverseBits(length, 4), 4),
    );
  }

  // text must be ASCII, and under 10 million characters for the checksum to stay exact.
  writeText(text) {
    const {length} = text;
    const bytes = new Uint8Array(Math.ceil((length * MAX_CODE_LENGTH) / 8));
    // Hermes reads local variables faster than properties.
    let {pendingBits, pendingBitCount, adlerLow, adlerHigh} = this;
    let byteCount = 0;
    for (let index = 0; index < length; index++) {
      const symbol = text.charCodeAt(index);
      adlerLow += symbol;
      adlerHigh += adlerLow;
      pendingBits |= CODES[symbol] << pendingBitCount;
      pendingBitCount += CODE_LENGTHS[symbol];
      while (pendingBitCount >= 8) {
        bytes[byteCount++] = pendingBits;
        pendingBits >>= 8;
        pendingBitCount -= 8;
      }
    }
    this.chunks.push(bytes.subarray(0, byteCount));
    this.pendingBits = pendingBits;
    this.pendingBitCount = pendingBitCount;
    this.adlerLow = adlerLow % ADLER_MODULUS;
    this.adlerHigh = adlerHigh % ADLER_MODULUS;
  }

  // Returns the compressed bytes. Nothing can be written afterwards.
  finishStream() {
    const {adlerLow, adlerHigh} = this;
    this.writeBits(CODES[END_OF_BLOCK], CODE_LENGTHS[END_OF_BLOCK]);
    // Pads the last byte.
    this.writeBits(0, 7);
    return mergeUint8Arrays([
      ...this.chunks,
      Uint8Array.of(adlerHigh >> 8, adlerHigh, adlerLow >> 8, adlerLow),
    ]);
  }
}
