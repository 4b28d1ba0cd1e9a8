const LINE_HEIGHT = 32;
const MARGIN = 48;
const LINE_COUNT = 30;
const LINE_END_X = 690;
const INK_COLORS = ['#14181F', '#14181F', '#2747C7', '#C62828'];
// Digitizers report positions on a grid of about this size, in page points.
const SENSOR_RESOLUTION = 0.05;

// Returns a function with Math.random's contract (a Lehmer generator).
export function createRandom(seed) {
  let state = 1 + ((seed * 2654435761) % 2147483646);
  return () => {
    state = (state * 48271) % 2147483647;
    return (state - 1) / 2147483646;
  };
}

function snapToSensor(coordinate) {
  return Math.round(coordinate / SENSOR_RESOLUTION) * SENSOR_RESOLUTION;
}

// Hollerbach's model of handwriting: two coupled oscillations over a steady drift to the right.
export function generateStrokePoints(
  random,
  {x, y, pointCount, pointsPerLoop = 40},
) {
  const loopWidth = 1 + 3 * random();
  const loopHeight = 3 + 5 * random();
  const drift = 3 + 5 * random();
  const phase = 2 * Math.PI * random();
  const meanPressure = 0.3 + 0.4 * random();
  const points = new Float32Array(3 * pointCount);
  for (let index = 0; index < pointCount; index++) {
    const loopCount = index / pointsPerLoop;
    const angle = 2 * Math.PI * loopCount;
    const amplitude = 1 + 0.4 * Math.sin(0.37 * angle + phase);
    const contact = Math.min(1, (index + 1) / 6, (pointCount - index) / 4);
    points[3 * index] = snapToSensor(
      x + drift * loopCount + loopWidth * Math.sin(angle + phase),
    );
    points[3 * index + 1] = snapToSensor(
      y + amplitude * loopHeight * Math.cos(angle),
    );
    points[3 * index + 2] =
      contact * (meanPressure + 0.15 * Math.sin(angle) + 0.01 * random());
  }
  return points;
}

// Returns [{tool, color, width, points}] of unsimplified input. A full page is written over again.
export function generateHandwriting({seed, strokeCount}) {
  const random = createRandom(seed);
  let x = MARGIN;
  let lineIndex = 0;
  return Array.from({length: strokeCount}, () => {
    if (x > LINE_END_X) {
      x = MARGIN;
      lineIndex += 1;
    }
    const y = MARGIN + (lineIndex % LINE_COUNT) * LINE_HEIGHT + 4 * random();
    const pointCount = 12 + Math.floor(100 * random());
    const points = generateStrokePoints(random, {x, y, pointCount});
    x = points[points.length - 3] + 6 + 16 * random();
    const color = INK_COLORS[lineIndex % INK_COLORS.length];
    return {tool: 'pen', color, width: 2, points};
  });
}
