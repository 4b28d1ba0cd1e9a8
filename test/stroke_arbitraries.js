import fc from 'fast-check';
import {createPoints} from './item_factories';

function createNumberArbitrary(min, max) {
  return fc
    .integer({min: 1000 * min, max: 1000 * max})
    .map(value => value / 1000);
}

const stepArbitrary = fc.record({
  length: fc.oneof(
    fc.constant(0),
    createNumberArbitrary(0, 0.5),
    createNumberArbitrary(0, 12),
  ),
  turn: fc.oneof(
    createNumberArbitrary(-0.3, 0.3),
    createNumberArbitrary(-3.2, 3.2),
    fc.constant(Math.PI),
  ),
  pressureChange: fc.oneof(fc.constant(0), createNumberArbitrary(-0.6, 0.6)),
});

function followSteps(steps) {
  let [x, y, angle, pressure] = [300, 300, 0, 0.5];
  return createPoints(
    steps.map(({length, turn, pressureChange}) => {
      angle += turn;
      x += length * Math.cos(angle);
      y += length * Math.sin(angle);
      pressure = Math.max(0, Math.min(pressure + pressureChange, 1));
      return [x, y, pressure];
    }),
  );
}

// {points, width} of pen input with pauses, jitter, sparse samples, reversals and pressure jumps.
const strokeInputArbitrary = fc.record({
  points: fc
    .array(stepArbitrary, {minLength: 1, maxLength: 60, size: 'max'})
    .map(followSteps),
  width: fc.constantFrom(1, 2, 4, 12),
});

// Checks assertStroke({points, width}) on seeded input.
export function checkStrokeProperty(assertStroke) {
  fc.assert(fc.property(strokeInputArbitrary, assertStroke), {
    seed: 1,
    numRuns: 200,
  });
}
