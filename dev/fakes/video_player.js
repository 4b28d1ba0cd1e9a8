import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Image, Platform, Pressable, StyleSheet, Text} from 'react-native';
import {formatTimestamp} from '../../src/utils/timestamps';
import {drawSlideSvg, findSampleVideo} from '../server/slides/slide_svg';

const TICK_INTERVAL_MS = 250;

// Shows slides and a clock. Like the real player, it has its own state: a tap pauses or plays it,
// seeking does not resume it, and it applies isPlaying only when that changes.
export function FakeVideoPlayer({
  ref,
  videoId,
  startSeconds,
  width,
  height,
  isPlaying,
  playbackRate,
  onReady,
  onPlayingChange,
  onEnded,
  onProgress,
  onError,
}) {
  const {controls} = FakeVideoPlayer;
  const [isReady, setReady] = useState(false);
  const [isRunning, setRunning] = useState(false);
  const [seconds, setSeconds] = useState(startSeconds);
  const durationSec = findSampleVideo(videoId)?.durationSec ?? null;

  function seekTo(targetSeconds) {
    setSeconds(targetSeconds);
    onProgress(targetSeconds);
  }

  function changeRunning(shouldRun) {
    if (!isReady || shouldRun === isRunning) {
      return;
    }
    if (shouldRun && seconds === durationSec) {
      seekTo(0);
    }
    setRunning(shouldRun);
    onPlayingChange(shouldRun);
  }

  const finishLoading = useEffectEvent(() => {
    if (controls.loadResult === 'ready') {
      setReady(true);
      onReady({durationSec});
    } else if (controls.loadResult !== 'pending') {
      onError(controls.loadResult);
    }
  });
  useEffect(() => finishLoading(), []);

  const applyIsPlaying = useEffectEvent(changeRunning);
  useEffect(() => applyIsPlaying(isPlaying), [isPlaying, isReady]);

  const advanceClock = useEffectEvent(() => {
    if (!controls.isClockRunning) {
      return;
    }
    const nextSeconds = seconds + (playbackRate * TICK_INTERVAL_MS) / 1000;
    seekTo(Math.min(nextSeconds, durationSec ?? Infinity));
    if (durationSec !== null && nextSeconds >= durationSec) {
      changeRunning(false);
      onEnded();
    }
  });
  useEffect(() => {
    if (isRunning) {
      const intervalId = setInterval(() => advanceClock(), TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [isRunning]);

  useImperativeHandle(ref, () => ({seekTo}));
  useImperativeHandle(controls.playerRef, () => ({
    seekTo,
    state: {videoId, seconds, isPlaying: isRunning, playbackRate},
  }));

  const slideSvg = drawSlideSvg(videoId, seconds);
  return (
    <Pressable
      testID="video-player"
      aria-label="Video"
      role="button"
      onPress={() => changeRunning(!isRunning)}
      style={{width, height}}>
      {isReady && (
        <>
          <Image
            source={{uri: `data:image/svg+xml,${encodeURIComponent(slideSvg)}`}}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
          <Text style={styles.clock}>
            {`${isRunning ? 'Playing' : 'Paused'} · ${formatTimestamp(seconds)}`}
          </Text>
        </>
      )}
    </Pressable>
  );
}

FakeVideoPlayer.controls = {
  // How the next load ends: 'ready', 'unavailable', 'load_failed', or 'pending' for never.
  loadResult: 'ready',
  // Under Jest, time moves only when a test seeks.
  isClockRunning: Platform.OS === 'web',
  // current is the mounted player's {seekTo, state}, or null.
  playerRef: {current: null},
};

const styles = StyleSheet.create({
  clock: {
    position: 'absolute',
    start: 12,
    bottom: 12,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
    fontSize: 12,
    fontVariant: ['tabular-nums'],
    color: '#FFFFFF',
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
});
