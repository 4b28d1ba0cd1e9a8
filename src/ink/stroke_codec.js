import {POINT_STRIDE} from './stroke_points';

// docs/ink.md describes the format.
const POSITION_STEPS = 16;
const PRESSURE_STEPS = 64;
const CHANNEL_STEPS = [POSITION_STEPS, POSITION_STEPS, PRESSURE_STEPS];

// The value that a coordinate has after encoding and decoding. Adding 0 turns -0 into 0.
export function quantizePosition(coordinate) {
  return Math.round(coordinate * POSITION_STEPS) / POSITION_STEPS + 0;
}

// The value that a pressure has after encoding and decoding.
export function quantizePressure(pressure) {
  return Math.round(pressure * PRESSURE_STEPS) / PRESSURE_STEPS;
}

function writeVarint(bytes, value) {
  let remainder = value;
  while (remainder > 0x7f) {
    bytes.push((remainder & 0x7f) | 0x80);
    remainder >>>= 7;
  }
  bytes.push(remainder);
}

function computeZigzagDeltas(points, channel) {
  const deltas = [];
  let previousValue = 0;
  for (let index = channel; index < points.length; index += POINT_STRIDE) {
    if (!Number.isFinite(points[index])) {
      throw new RangeError(`points[${index}] is ${points[index]}`);
    }
    const value = Math.round(points[index] * CHANNEL_STEPS[channel]);
    const delta = value - previousValue;
    deltas.push((delta << 1) ^ (delta >> 31));
    previousValue = value;
  }
  return deltas;
}

// Returns a Uint8Array. Encoding decoded points again loses nothing more.
export function encodePoints(points) {
  const [xDeltas, yDeltas, pressureDeltas] = CHANNEL_STEPS.map((_, channel) =>
    computeZigzagDeltas(points, channel),
  );
  const hasVaryingPressure = pressureDeltas.slice(1).some(delta => delta !== 0);
  const header = xDeltas.length * 2 + Number(hasVaryingPressure);
  const values = [header].concat(
    xDeltas,
    yDeltas,
    hasVaryingPressure ? pressureDeltas : pressureDeltas.slice(0, 1),
  );
  const bytes = [];
  values.forEach(value => writeVarint(bytes, value));
  return new Uint8Array(bytes);
}

function readHeader(bytes) {
  let header = 0;
  let headerLength = 0;
  do {
    header |= (bytes[headerLength] & 0x7f) << (7 * headerLength);
  } while (bytes[headerLength++] > 0x7f);
  return {header, headerLength};
}

// Fills one channel of the first deltaCount points from the varints at startOffset. Returns the
// offset after them.
function readChannel(bytes, startOffset, deltaCount, points, channel) {
  const steps = CHANNEL_STEPS[channel];
  const endIndex = deltaCount * POINT_STRIDE;
  let offset = startOffset;
  let value = 0;
  for (let index = channel; index < endIndex; index += POINT_STRIDE) {
    let byte = bytes[offset++];
    let zigzagDelta = byte & 0x7f;
    for (let shift = 7; byte > 0x7f; shift += 7) {
      byte = bytes[offset++];
      zigzagDelta |= (byte & 0x7f) << shift;
    }
    value += (zigzagDelta >>> 1) ^ -(zigzagDelta & 1);
    points[index] = value / steps;
  }
  return offset;
}

function repeatFirstPressure(points) {
  const {length} = points;
  const pressure = points[2];
  for (let index = 2; index < length; index += POINT_STRIDE) {
    points[index] = pressure;
  }
}

function createLengthError(byteCount, pointCount) {
  return new RangeError(
    `bytes has length ${byteCount}, which does not match its ${pointCount} points`,
  );
}

// Returns a Float32Array. Throws a RangeError if bytes is truncated or too long.
export function decodePoints(bytes) {
  const byteCount = bytes.length;
  const {header, headerLength} = readHeader(bytes);
  const pointCount = header >>> 1;
  if (2 * pointCount > byteCount) {
    throw createLengthError(byteCount, pointCount);
  }
  const pressureCount = header & 1 ? pointCount : Math.min(pointCount, 1);
  const points = new Float32Array(pointCount * POINT_STRIDE);
  const yOffset = readChannel(bytes, headerLength, pointCount, points, 0);
  const pressureOffset = readChannel(bytes, yOffset, pointCount, points, 1);
  const endOffset = readChannel(
    bytes,
    pressureOffset,
    pressureCount,
    points,
    2,
  );
  if (endOffset !== byteCount) {
    throw createLengthError(byteCount, pointCount);
  }
  if (pressureCount < pointCount) {
    repeatFirstPressure(points);
  }
  return points;
}
