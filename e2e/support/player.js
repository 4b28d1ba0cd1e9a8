import {expect} from '@playwright/test';

// Moves the video from inside the player, and stops its clock until the next page load.
export async function setPlayerTime(page, seconds) {
  await expect(page.getByTestId('video-player')).toContainText(':');
  await page.evaluate(targetSeconds => {
    const {controls} = window.previewServices.views.VideoPlayer;
    controls.isClockRunning = false;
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
