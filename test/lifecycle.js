export function simulateBackground(
  {lifecycle, clock},
  durationMs,
  wallShiftMs = 0,
) {
  lifecycle.setState('inactive');
  lifecycle.setState('background');
  clock.advanceTime(durationMs);
  clock.shiftWallTime(wallShiftMs);
  lifecycle.setState('active');
}
