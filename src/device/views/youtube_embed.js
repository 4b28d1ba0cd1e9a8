import {applicationId} from 'expo-application';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {Linking} from 'react-native';
import YoutubeIframe, {
  PLAYER_ERRORS,
  PLAYER_STATES,
} from 'react-native-youtube-iframe';

import {createPositionFilter, SETTLED_STATES} from './position_filter';

// YouTube requires a Referer that identifies the app. Nothing is requested from this host.
const PAGE_BASE_URL = `https://${applicationId}/`;
const READY_TIMEOUT_MS = 20000;
const UNAVAILABLE_VIDEO_ERRORS = [
  PLAYER_ERRORS.INVALID_PARAMETER,
  PLAYER_ERRORS.VIDEO_NOT_FOUND,
  PLAYER_ERRORS.EMBED_NOT_ALLOWED,
];

export function YoutubeEmbed({
  ref,
  videoId,
  startSeconds,
  width,
  height,
  isPlaying,
  playbackRate,
  onReady,
  onDuration,
  onPlayingChange,
  onEnded,
  onProgress,
  onPlaybackRateChange,
  onError,
  onProcessTermination,
}) {
  const [status, setStatus] = useState('loading');
  const iframeRef = useRef(null);
  const [positionFilter] = useState(() => createPositionFilter(startSeconds));
  // The target of a seek that was requested while the player was loading.
  const pendingSeekSecondsRef = useRef(null);
  // Read before an advert can start. It can be 0 until playback has loaded the video's metadata.
  const cuedDurationSecRef = useRef(0);
  const isPausePendingRef = useRef(false);
  // What the player last reported or was last sent. A prop that only repeats a report is not sent
  // back, because two crossing messages would otherwise toggle the player forever.
  const playerStateRef = useRef({isPlaying: false, playbackRate: 1});

  const reportTimeout = useEffectEvent(() => reportError('load_failed'));
  useEffect(() => {
    if (status === 'loading') {
      const timeoutId = setTimeout(() => reportTimeout(), READY_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [status]);

  useEffect(() => {
    if (status === 'ready' && pendingSeekSecondsRef.current !== null) {
      positionFilter.recordSeek(pendingSeekSecondsRef.current);
      iframeRef.current.seekTo(pendingSeekSecondsRef.current, true);
    }
  }, [status, positionFilter]);

  useEffect(() => {
    if (status !== 'ready' || isPlaying === playerStateRef.current.isPlaying) {
      return;
    }
    playerStateRef.current.isPlaying = isPlaying;
    isPausePendingRef.current = !isPlaying;
    if (isPlaying) {
      iframeRef.current.playVideo();
    } else {
      iframeRef.current.pauseVideo();
    }
  }, [status, isPlaying]);

  useEffect(() => {
    if (
      status === 'ready' &&
      playbackRate !== playerStateRef.current.playbackRate
    ) {
      playerStateRef.current.playbackRate = playbackRate;
      iframeRef.current.setPlaybackRate(playbackRate);
    }
  }, [status, playbackRate]);

  useImperativeHandle(ref, () => ({seekTo}));

  function seekTo(seconds) {
    positionFilter.recordSeek(seconds);
    if (status === 'ready') {
      iframeRef.current.seekTo(seconds, true);
      // Seeking does not resume, and the report of a pause may still be in transit.
      if (isPlaying) {
        iframeRef.current.playVideo();
      }
    } else {
      pendingSeekSecondsRef.current = seconds;
    }
    onProgress(seconds);
  }

  function handleProgress(report) {
    if (!positionFilter.acceptReport(report, cuedDurationSecRef.current)) {
      return;
    }
    if (!cuedDurationSecRef.current) {
      onDuration(report.durationSec);
    }
    onProgress(report.seconds);
  }

  function handleReady({duration}) {
    if (status !== 'loading') {
      return;
    }
    setStatus('ready');
    cuedDurationSecRef.current = duration;
    onReady({durationSec: duration || null});
  }

  function handleStateChange(state) {
    if (!SETTLED_STATES.includes(state)) {
      return;
    }
    const hasStarted = state === PLAYER_STATES.PLAYING;
    if (hasStarted && isPausePendingRef.current) {
      // The report crossed the pause, or the player ignored the pause while it was buffering.
      iframeRef.current.pauseVideo();
      return;
    }
    isPausePendingRef.current = false;
    playerStateRef.current.isPlaying = hasStarted;
    onPlayingChange(hasStarted);
    if (state === PLAYER_STATES.ENDED) {
      onEnded();
    }
  }

  function handlePlaybackRateChange(reportedRate) {
    playerStateRef.current.playbackRate = reportedRate;
    onPlaybackRateChange(reportedRate);
  }

  // playerError is undefined for a code that the library does not know.
  function handlePlayerError(playerError) {
    reportError(
      UNAVAILABLE_VIDEO_ERRORS.includes(playerError)
        ? 'unavailable'
        : 'load_failed',
    );
  }

  function reportError(reason) {
    setStatus('failed');
    onError(reason);
  }

  return (
    <YoutubeIframe
      ref={iframeRef}
      videoId={videoId}
      width={width}
      height={height}
      useLocalHTML
      baseUrlOverride={PAGE_BASE_URL}
      initialPlayerParams={{start: Math.floor(startSeconds)}}
      webViewProps={{
        scrollEnabled: false,
        onContentProcessDidTerminate: onProcessTermination,
        onRenderProcessGone: onProcessTermination,
        onOpenWindow: openPlayerLink,
      }}
      onReady={handleReady}
      onChangeState={handleStateChange}
      onProgress={handleProgress}
      onPlaybackRateChange={handlePlaybackRateChange}
      onError={handlePlayerError}
    />
  );
}

function openPlayerLink({nativeEvent: {targetUrl}}) {
  if (targetUrl.startsWith('https://')) {
    Linking.openURL(targetUrl);
  }
}
