import {act} from '@testing-library/react-native';
import {FakeVideoPlayer} from '../dev/fakes/video_player';
import {registerCleanup} from './cleanup';

const {controls} = FakeVideoPlayer;

// Returns the mounted player's own {videoId, seconds, isPlaying, playbackRate}, or null.
export function getPlayerState() {
  return controls.playerRef.current?.state ?? null;
}

// Moves the video from inside the player. Time does not move otherwise.
export function setPlayerTime(seconds) {
  return act(async () => controls.playerRef.current.seekTo(seconds));
}

// loadResult is 'ready', 'unavailable', 'load_failed' or 'pending', for the rest of the test.
export function setPlayerLoadResult(loadResult) {
  controls.loadResult = loadResult;
  registerCleanup(() => {
    controls.loadResult = 'ready';
  });
}
