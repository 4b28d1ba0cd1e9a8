import '../../test/device/native_modules';

import {act, render, screen} from '@testing-library/react-native/pure';

import {
  callbacks,
  ControlledPlayer,
  getWebViewProps,
  playFromTime,
  renderReadyPlayer,
} from '../../test/device/controlled_player';
import {loadedPages} from '../../test/device/web_view';
import {advanceTime, loadIframeApi} from '../../test/device/youtube_page';
import {PlayerState} from '../../test/device/youtube_player';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('failures', () => {
  it.each([
    [100, 'unavailable'],
    [150, 'unavailable'],
    [5, 'load_failed'],
    [153, 'load_failed'],
  ])('reports the player error %i as %s', (errorCode, expectedReason) => {
    renderReadyPlayer().emitEvent('onError', errorCode);
    advanceTime();

    expect(callbacks.onError.mock.calls).toEqual([[expectedReason]]);
  });

  it('loads no page for a videoId that is not a video id', () => {
    render(<ControlledPlayer videoId="'+alert()+'" />);

    expect(screen.toJSON()).toBeNull();
    expect(callbacks.onError).toHaveBeenCalledWith('unavailable');
  });

  it('reports load_failed when the IFrame API script does not load', () => {
    render(<ControlledPlayer />);

    loadedPages.at(-1).scriptElement.onerror({type: 'error'});
    advanceTime();

    expect(callbacks.onError).toHaveBeenCalledWith('load_failed');
  });

  it('reports load_failed when the player is not ready after 20 s', () => {
    render(<ControlledPlayer />);

    advanceTime(20000, 1000);

    expect(callbacks.onError).toHaveBeenCalledWith('load_failed');
  });

  it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'resumes in a new WebView after %s',
    eventName => {
      const terminatedPlayer = renderReadyPlayer();
      playFromTime(125);

      act(() => getWebViewProps()[eventName]());
      const youtubePlayer = loadIframeApi();

      expect(youtubePlayer).not.toBe(terminatedPlayer);
      expect(youtubePlayer).toMatchObject({
        state: PlayerState.PLAYING,
        options: {playerVars: {start: 125}},
      });
    },
  );

  it('keeps restarting a WebView that plays between its terminations', () => {
    let youtubePlayer = renderReadyPlayer({isPlaying: true});

    for (const seconds of [100, 200, 300, 400]) {
      youtubePlayer.currentTime = seconds;
      advanceTime(500);
      act(() => getWebViewProps().onRenderProcessGone());
      youtubePlayer = loadIframeApi();
    }

    expect(callbacks.onError).not.toHaveBeenCalled();
  });

  it('reports load_failed instead of restarting a fourth time in a row', () => {
    render(<ControlledPlayer />);

    for (let count = 0; count < 4; count++) {
      act(() => getWebViewProps().onRenderProcessGone());
    }

    expect(callbacks.onError.mock.calls).toEqual([['load_failed']]);
  });
});
