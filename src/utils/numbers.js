export function clampValue(value, min, max) {
  return Math.max(min, Math.min(value, max));
}
