// Drives the player's page under Jest's fake timers.
import {act} from '@testing-library/react-native/pure';

import {loadedPages} from './web_view';
import {Player, PlayerState} from './youtube_player';

// Advances in steps, so that React renders between the player's events.
export function advanceTime(durationMs = 50, stepMs = 5) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    act(() => jest.advanceTimersByTime(stepMs));
  }
}

// Returns the ready player of the latest page. playerFields override those of the player.
export function loadIframeApi(playerFields) {
  const {window} = loadedPages.at(-1);
  window.YT = {Player, PlayerState};
  window.onYouTubeIframeAPIReady();
  Object.assign(window.player, playerFields);
  window.player.emitEvent('onReady');
  advanceTime();
  return window.player;
}
