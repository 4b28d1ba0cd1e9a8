import {expect} from '@playwright/test';

// Playback then leaves the video's time unchanged, until the next page load.
export function stopPlayerClock(page) {
  return page.evaluate(() => {
    window.previewServices.views.VideoPlayer.controls.isClockRunning = false;
  });
}

// Moves the video from inside the player, and stops its clock.
export async function setPlayerTime(page, seconds) {
  await expect(page.getByTestId('video-player')).toContainText(':');
  await stopPlayerClock(page);
  await page.evaluate(targetSeconds => {
    const {controls} = window.previewServices.views.VideoPlayer;
    controls.playerRef.current.seekTo(targetSeconds);
  }, seconds);
}

// expectedState holds any of videoId, seconds, isPlaying and playbackRate.
export function expectPlayerState(page, expectedState) {
  const readState = () =>
    page.evaluate(
      () =>
        window.previewServices.views.VideoPlayer.controls.playerRef.current
          ?.state ?? {},
    );
  return expect.poll(readState).toMatchObject(expectedState);
}
