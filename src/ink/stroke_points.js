// A stroke's points are a flat array of x, y, pressure.
export const POINT_STRIDE = 3;

// The pressure at which a stroke has its nominal width. Fingers and the highlighter use it.
export const NEUTRAL_PRESSURE = 0.5;

// Pressure 0..1 gives 50% to 150% of the nominal width.
export function getPointRadius(pressure, strokeWidth) {
  return (strokeWidth / 2) * (1 + pressure - NEUTRAL_PRESSURE);
}
