// Date.now is constant during the call, so the app is in the background for exactly durationMs.
export function simulateBackground(
  {lifecycle, clock},
  durationMs,
  wallShiftMs = 0,
) {
  const dateSpy = jest.spyOn(Date, 'now');
  dateSpy.mockReturnValue(Date.now());
  lifecycle.setState('inactive');
  lifecycle.setState('background');
  clock.advanceTime(durationMs);
  clock.shiftWallTime(wallShiftMs);
  lifecycle.setState('active');
  dateSpy.mockRestore();
}
