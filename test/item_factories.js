import {decodePoints, encodePoints} from '../src/ink/stroke_codec';
import {NEUTRAL_PRESSURE} from '../src/ink/stroke_points';
import {simplifyPoints} from '../src/ink/stroke_simplification';

const DEFAULT_PAYLOADS = {
  text: {text: 'Eigenvalues', color: '#14181F', fontSize: 18},
  sticky: {text: 'Ask about this', color: '#FFF1A8', fontSize: 16},
  image: {fileName: 'photo.png'},
  table: {
    rows: 2,
    cols: 2,
    cells: [
      ['a', 'b'],
      ['c', 'd'],
    ],
    fontSize: 16,
  },
  sticker: {stickerId: 'star'},
  shape: {type: 'rect', color: '#000000', strokeWidth: 2},
  timestamp: {seconds: 125, videoId: 'lecture0001', label: '', tag: null},
};

let itemCount = 0;

// Each item is above all items created before it.
function createItemFields(kind) {
  itemCount += 1;
  return {
    id: `${kind}-${itemCount}`,
    kind,
    z: itemCount,
    video_id: null,
    video_time_ms: null,
  };
}

// coordinates is [[x, y, pressure?], ...].
export function createPoints(coordinates) {
  return new Float32Array(
    coordinates.flatMap(([x, y, pressure = NEUTRAL_PRESSURE]) => [
      x,
      y,
      pressure,
    ]),
  );
}

// coordinates is [[x, y, pressure?], ...].
export function createStroke(coordinates, overrides = {}) {
  return {
    ...createItemFields('stroke'),
    tool: 'pen',
    color: '#000000',
    width: 4,
    points: createPoints(coordinates),
    ...overrides,
  };
}

// overrides.payload is merged into the kind's default payload.
export function createElement(kind, overrides = {}) {
  return {
    ...createItemFields(kind),
    x: 100,
    y: 100,
    w: 200,
    h: 100,
    rotation: 0,
    ...overrides,
    payload: {...DEFAULT_PAYLOADS[kind], ...overrides.payload},
  };
}

// Converts unsimplified {tool, color, width, points} input to the stroke that a page would hold.
export function createStoredStroke(input) {
  const simplifiedPoints = simplifyPoints(input.points, input.width);
  const points = decodePoints(encodePoints(simplifiedPoints));
  return createStroke([], {...input, points});
}
