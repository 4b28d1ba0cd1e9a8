import {POINT_STRIDE} from './stroke_points';

// docs/ink.md describes the format.
const POSITION_STEPS = 16;
const PRESSURE_STEPS = 64;
const CHANNEL_STEPS = [POSITION_STEPS, POSITION_STEPS, PRESSURE_STEPS];
const PRESSURE_CHANNEL = 2;

// The value that a coordinate has after encoding and decoding.
export function quantizePosition(coordinate) {
  return Math.round(coordinate * POSITION_STEPS) / POSITION_STEPS;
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

function readVarints(bytes) {
  const values = [];
  const byteCount = bytes.length;
  let value = 0;
  let shift = 0;
  for (let offset = 0; offset < byteCount; offset++) {
    const byte = bytes[offset];
    if (byte > 0x7f) {
      value |= (byte & 0x7f) << shift;
      shift += 7;
    } else {
      values.push(value | (byte << shift));
      value = 0;
      shift = 0;
    }
  }
  return values;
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
  const values = [xDeltas.length * 2 + Number(hasVaryingPressure)].concat(
    xDeltas,
    yDeltas,
    hasVaryingPressure ? pressureDeltas : pressureDeltas.slice(0, 1),
  );
  const bytes = [];
  values.forEach(value => writeVarint(bytes, value));
  return new Uint8Array(bytes);
}

// Returns a Float32Array. Throws a RangeError if bytes is truncated or has extra values.
export function decodePoints(bytes) {
  const values = readVarints(bytes);
  const valueCount = values.length;
  const pointCount = values[0] >>> 1;
  const pressureCount = values[0] & 1 ? pointCount : Math.min(pointCount, 1);
  const expectedCount = 1 + 2 * pointCount + pressureCount;
  if (valueCount !== expectedCount) {
    throw new RangeError(
      `bytes holds ${valueCount} varints, expected ${expectedCount}`,
    );
  }

  const length = pointCount * POINT_STRIDE;
  const points = new Float32Array(length);
  let valueIndex = 1;
  for (let channel = 0; channel <= PRESSURE_CHANNEL; channel++) {
    const steps = CHANNEL_STEPS[channel];
    let value = 0;
    for (let index = channel; index < length; index += POINT_STRIDE) {
      if (valueIndex < valueCount) {
        const zigzagDelta = values[valueIndex++];
        value += (zigzagDelta >>> 1) ^ -(zigzagDelta & 1);
      }
      points[index] = value / steps;
    }
  }
  return points;
}
