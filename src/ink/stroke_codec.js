import {clampValue} from '../utils/numbers';
import {POINT_STRIDE} from './stroke_points';

// docs/ink.md describes the format.
const POSITION_STEPS = 8;
// The largest even number of 5 bits, so that 0, 0.5 and 1 are exact.
const PRESSURE_STEPS = 30;

// The leading bits of a point's first byte. A small step's tag is a single 0 bit.
const SAME_PRESSURE_TAG = 0b10000000;
const SAME_POSITION_TAG = 0b11000000;
const LARGE_STEP_TAG = 0b11100000;

function getPressureLevel(pressure) {
  return Math.round(clampValue(pressure, 0, 1) * PRESSURE_STEPS);
}

// The value that a coordinate has after encoding and decoding. Adding 0 turns -0 into 0.
export function quantizePosition(coordinate) {
  return Math.round(coordinate * POSITION_STEPS) / POSITION_STEPS + 0;
}

// The value that a pressure has after encoding and decoding.
export function quantizePressure(pressure) {
  return Math.fround(getPressureLevel(pressure) / PRESSURE_STEPS);
}

// Zigzag encoding, then unsigned LEB128.
function writeVarint(bytes, value) {
  let remainder = (value << 1) ^ (value >> 31);
  while (remainder > 0x7f) {
    bytes.push((remainder & 0x7f) | 0x80);
    remainder >>>= 7;
  }
  bytes.push(remainder);
}

// The signed integer width that holds both values.
function countSignedBits(first, second) {
  return 33 - Math.clz32((first ^ (first >> 31)) | (second ^ (second >> 31)));
}

// Writes the shortest record that holds a prediction error and a pressure level.
function writeStep(bytes, errorX, errorY, level, previousLevel) {
  const bitCount = countSignedBits(errorX, errorY);
  if (bitCount <= 7 && level === previousLevel) {
    const word = ((errorX + 64) << 7) | (errorY + 64);
    bytes.push(SAME_PRESSURE_TAG | (word >> 8), word & 0xff);
  } else if (bitCount <= 5) {
    const word = (level << 10) | ((errorX + 16) << 5) | (errorY + 16);
    bytes.push(word >> 8, word & 0xff);
  } else {
    bytes.push(LARGE_STEP_TAG | level);
    writeVarint(bytes, errorX);
    writeVarint(bytes, errorY);
  }
}

// Returns a Uint8Array. Encoding decoded points again loses nothing more.
export function encodePoints(points) {
  const invalidIndex = points.findIndex(value => !Number.isFinite(value));
  if (invalidIndex >= 0) {
    throw new RangeError(`points[${invalidIndex}] is ${points[invalidIndex]}`);
  }
  const {length} = points;
  const bytes = [];
  writeVarint(bytes, length / POINT_STRIDE);
  let x = 0;
  let y = 0;
  let predictedDx = 0;
  let predictedDy = 0;
  let previousLevel = 0;
  for (let index = 0; index < length; index += POINT_STRIDE) {
    const dx = Math.round(points[index] * POSITION_STEPS) - x;
    const dy = Math.round(points[index + 1] * POSITION_STEPS) - y;
    const level = getPressureLevel(points[index + 2]);
    if (dx === 0 && dy === 0) {
      bytes.push(SAME_POSITION_TAG | level);
    } else {
      writeStep(
        bytes,
        dx - predictedDx,
        dy - predictedDy,
        level,
        previousLevel,
      );
    }
    x += dx;
    y += dy;
    previousLevel = level;
    if (index > 0) {
      predictedDx = dx >> 1;
      predictedDy = dy >> 1;
    }
  }
  return new Uint8Array(bytes);
}

function createLengthError(byteCount, pointCount) {
  return new RangeError(
    `bytes has length ${byteCount}, which does not match its ${pointCount} points`,
  );
}

// Returns a Float32Array. Throws a RangeError if bytes is truncated or too long.
export function decodePoints(bytes) {
  const byteCount = bytes.length;
  let offset = 0;

  function readVarint() {
    let byte = bytes[offset++];
    let zigzag = byte & 0x7f;
    for (let shift = 7; byte > 0x7f; shift += 7) {
      byte = bytes[offset++];
      zigzag |= (byte & 0x7f) << shift;
    }
    return (zigzag >>> 1) ^ -(zigzag & 1);
  }

  const pointCount = readVarint();
  if (pointCount < 0 || pointCount > byteCount) {
    throw createLengthError(byteCount, pointCount);
  }
  const length = pointCount * POINT_STRIDE;
  const points = new Float32Array(length);
  let x = 0;
  let y = 0;
  let dx = 0;
  let dy = 0;
  let level = 0;
  for (let index = 0; index < length; index += POINT_STRIDE) {
    const firstByte = bytes[offset++];
    if (firstByte < SAME_PRESSURE_TAG) {
      const word = (firstByte << 8) | bytes[offset++];
      level = word >> 10;
      dx = (dx >> 1) + ((word >> 5) & 0x1f) - 16;
      dy = (dy >> 1) + (word & 0x1f) - 16;
    } else if (firstByte < SAME_POSITION_TAG) {
      const word = (firstByte << 8) | bytes[offset++];
      dx = (dx >> 1) + ((word >> 7) & 0x7f) - 64;
      dy = (dy >> 1) + (word & 0x7f) - 64;
    } else if (firstByte < LARGE_STEP_TAG) {
      level = firstByte & 0x1f;
      dx = dy = 0;
    } else {
      level = firstByte & 0x1f;
      dx = (dx >> 1) + readVarint();
      dy = (dy >> 1) + readVarint();
    }
    x += dx;
    y += dy;
    points[index] = x / POSITION_STEPS;
    points[index + 1] = y / POSITION_STEPS;
    points[index + 2] = level / PRESSURE_STEPS;
    // The step from the page's origin predicts nothing.
    if (index === 0) {
      dx = dy = 0;
    }
  }
  if (offset !== byteCount) {
    throw createLengthError(byteCount, pointCount);
  }
  return points;
}
