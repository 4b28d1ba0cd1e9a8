// A stroke's points are a flat array of x, y, pressure.
export const POINT_STRIDE = 3;

// The pressure at which a stroke has its nominal width. Fingers and the highlighter use it.
export const NEUTRAL_PRESSURE = 0.5;

// Pressures of 0, 0.5 and 1 give 50%, 100% and 130% of the nominal width.
export function getPointRadius(pressure, strokeWidth) {
  return (strokeWidth / 2) * (0.5 + pressure * (1.2 - 0.4 * pressure));
}
