// Runs the patched react-native-youtube-iframe and its page script. The ios project dispatches
// messages as the iOS WebView does, and the android project as the Android WebView does.
import '../../test/device/native_modules';

import {act, render} from '@testing-library/react-native/pure';
import {Linking} from 'react-native';

import {
  app,
  callbacks,
  ControlledPlayer,
  getWebViewProps,
  playFromTime,
  renderReadyPlayer,
} from '../../test/device/controlled_player';
import {advanceTime, loadIframeApi} from '../../test/device/youtube_page';
import {PlayerState} from '../../test/device/youtube_player';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loading', () => {
  it('loads a local page whose origin is the application id', () => {
    render(<ControlledPlayer />);

    expect(getWebViewProps().source).toEqual({
      html: expect.any(String),
      baseUrl: 'https://app.scrawlback.notes/',
    });
  });

  it('reports the duration when the player is ready', () => {
    renderReadyPlayer();

    expect(callbacks.onReady.mock.calls).toEqual([[{durationSec: 600}]]);
  });

  it('cues the video at startSeconds', () => {
    const youtubePlayer = renderReadyPlayer({startSeconds: 90.5});

    expect(youtubePlayer.options.playerVars.start).toBe(90);
  });

  it('applies the commands given before the player was ready', () => {
    render(<ControlledPlayer />);
    playFromTime(125);
    act(() => app.setPlaybackRate(2));

    expect(loadIframeApi()).toMatchObject({
      state: PlayerState.PLAYING,
      currentTime: 125,
      playbackRate: 2,
    });
  });
});

describe('commands', () => {
  it('plays', () => {
    expect(renderReadyPlayer({isPlaying: true}).state).toBe(
      PlayerState.PLAYING,
    );
  });

  it('pauses', () => {
    const youtubePlayer = renderReadyPlayer({isPlaying: true});

    act(() => app.setIsPlaying(false));

    expect(youtubePlayer.state).toBe(PlayerState.PAUSED);
  });

  it('changes speed', () => {
    const youtubePlayer = renderReadyPlayer();

    act(() => app.setPlaybackRate(1.5));

    expect(youtubePlayer.playbackRate).toBe(1.5);
  });

  it('starts a cued video at the seek position', () => {
    const youtubePlayer = renderReadyPlayer();

    playFromTime(125);

    expect(youtubePlayer).toMatchObject({
      state: PlayerState.PLAYING,
      currentTime: 125,
    });
  });

  it.each(['PAUSED', 'ENDED'])(
    'starts a video that %s inside the player at the seek position',
    stateName => {
      const youtubePlayer = renderReadyPlayer({isPlaying: true});
      youtubePlayer.setState(PlayerState[stateName]);
      advanceTime();

      playFromTime(125);

      expect(youtubePlayer).toMatchObject({
        state: PlayerState.PLAYING,
        currentTime: 125,
      });
    },
  );

  it('starts a paused video whose pause has not been reported yet', () => {
    const youtubePlayer = renderReadyPlayer({isPlaying: true});
    youtubePlayer.pauseVideo();

    playFromTime(125);

    expect(youtubePlayer.state).toBe(PlayerState.PLAYING);
  });

  it('stays paused when a pause crosses the report of the preceding play', () => {
    const youtubePlayer = renderReadyPlayer();
    const playVideo = jest.spyOn(youtubePlayer, 'playVideo');

    act(() => app.setIsPlaying(true));
    advanceTime(5);
    act(() => app.setIsPlaying(false));
    advanceTime(200);

    expect(playVideo).toHaveBeenCalledTimes(1);
    expect(app.isPlaying).toBe(false);
  });

  it('repeats a pause that the player ignored while it was buffering', () => {
    const youtubePlayer = renderReadyPlayer({isPlaying: true});
    youtubePlayer.setState(PlayerState.BUFFERING);
    act(() => app.setIsPlaying(false));

    youtubePlayer.setState(PlayerState.PLAYING);
    advanceTime();

    expect(youtubePlayer.state).toBe(PlayerState.PAUSED);
  });

  it('lets the player’s own button start a video that the app paused', () => {
    const youtubePlayer = renderReadyPlayer({isPlaying: true});
    act(() => app.setIsPlaying(false));
    advanceTime();

    youtubePlayer.playVideo();
    advanceTime();

    expect(app.isPlaying).toBe(true);
  });
});

describe('reports', () => {
  it('drops a time far from the target of a seek that has just been sent', () => {
    const youtubePlayer = renderReadyPlayer();
    playFromTime(125);

    youtubePlayer.currentTime = 400;
    advanceTime(500);

    expect(callbacks.onProgress).toHaveBeenLastCalledWith(125);
  });

  it('reports a time far from the target of a seek two seconds later', () => {
    const youtubePlayer = renderReadyPlayer();
    playFromTime(125);
    advanceTime(2000, 100);

    youtubePlayer.currentTime = 400;
    advanceTime(500);

    expect(callbacks.onProgress).toHaveBeenLastCalledWith(400);
  });

  it('reports the time whenever it has changed', () => {
    const youtubePlayer = renderReadyPlayer({isPlaying: true});

    youtubePlayer.currentTime = 12.5;
    advanceTime(1000);

    expect(callbacks.onProgress.mock.calls).toEqual([[12.5]]);
  });

  it('reports no time while the video is only cued', () => {
    renderReadyPlayer({startSeconds: 90});

    advanceTime(1000);

    expect(callbacks.onProgress).not.toHaveBeenCalled();
  });

  it('reports a speed chosen inside the player', () => {
    renderReadyPlayer().setPlaybackRate(2);
    advanceTime();

    expect(app.playbackRate).toBe(2);
  });

  it('reports the end of the video', () => {
    renderReadyPlayer({isPlaying: true}).setState(PlayerState.ENDED);
    advanceTime();

    expect(callbacks.onEnded).toHaveBeenCalledTimes(1);
  });

  it('opens only HTTPS links from the player', () => {
    render(<ControlledPlayer />);

    for (const targetUrl of ['tel:123', 'https://www.youtube.com/']) {
      getWebViewProps().onOpenWindow({nativeEvent: {targetUrl}});
    }

    expect(Linking.openURL.mock.calls).toEqual([['https://www.youtube.com/']]);
  });
});
