import {act, render, screen} from '@testing-library/react-native/pure';
import {createRef, useState} from 'react';

import {VideoPlayer} from '../../src/device/views/video_player';
import {advanceTime, loadIframeApi} from './youtube_page';

export const playerRef = createRef();
export const callbacks = {
  onReady: jest.fn(),
  onEnded: jest.fn(),
  onProgress: jest.fn(),
  onError: jest.fn(),
};
// The mounted ControlledPlayer's state and setters.
export const app = {};

// Mirrors the player's reports into its props, as the app does.
export function ControlledPlayer(props) {
  const [isPlaying, setIsPlaying] = useState(false);
  const [playbackRate, setPlaybackRate] = useState(1);
  Object.assign(app, {isPlaying, setIsPlaying, playbackRate, setPlaybackRate});
  return (
    <VideoPlayer
      ref={playerRef}
      videoId="abcdefghijk"
      isPlaying={isPlaying}
      playbackRate={playbackRate}
      onPlayingChange={setIsPlaying}
      onPlaybackRateChange={setPlaybackRate}
      {...callbacks}
      {...props}
    />
  );
}

export function renderReadyPlayer({isPlaying = false, ...props} = {}) {
  render(<ControlledPlayer {...props} />);
  const youtubePlayer = loadIframeApi();
  act(() => app.setIsPlaying(isPlaying));
  advanceTime();
  return youtubePlayer;
}

export function playFromTime(seconds) {
  act(() => {
    playerRef.current.seekTo(seconds);
    app.setIsPlaying(true);
  });
  advanceTime();
}

export function getWebViewProps() {
  return screen.UNSAFE_getByType('WebView').props;
}
