import {useEffect, useRef, useState} from 'react';
import {reaction, untracked} from 'mobx';
import {observer} from 'mobx-react';
import {useIsFocused} from '@react-navigation/native';
import {useServices, useStore} from '../hooks/store_context';

// Connects the platform's video view to the playback store.
export const VideoView = observer(function VideoView({width, height}) {
  const {playback, device} = useStore();
  const {VideoPlayer} = useServices().views;
  const {player, is_play_requested: isPlayRequested} = playback;
  const isPlaying = player.is_playing;
  const hasOverlay = playback.overlay_pause.has_overlay;
  const playerRef = useRef(null);
  const [startSeconds] = useState(() =>
    untracked(() => player.position_seconds),
  );
  const isHidden =
    !useIsFocused() ||
    playback.is_collapsed ||
    device.app_state === 'background';

  useEffect(() => {
    // A seek can precede this effect, as when a note is opened at a timestamp.
    const disposeReaction = reaction(
      () => player.seek_request,
      request => request && playerRef.current?.seekTo(request.seconds),
      {fireImmediately: player.position_seconds !== startSeconds},
    );
    return () => {
      disposeReaction();
      player.handleUnmount();
    };
  }, [player, startSeconds]);

  // A media key can start a hidden or covered video. The view applies only a change of isPlaying, so
  // the pause has to follow the render that shows it playing.
  useEffect(() => {
    if (isHidden && isPlayRequested) {
      playback.pauseVideo();
    } else if (hasOverlay && isPlaying) {
      playback.overlay_pause.deferPlayback();
    }
  }, [playback, isHidden, hasOverlay, isPlayRequested, isPlaying]);

  return (
    <VideoPlayer
      ref={playerRef}
      videoId={player.video_id}
      startSeconds={startSeconds}
      width={width}
      height={height}
      isPlaying={isPlaying}
      playbackRate={player.playback_rate}
      onReady={player.handleReady}
      onDuration={player.handleDuration}
      onPlayingChange={playback.handlePlayingChange}
      onEnded={player.handleEnded}
      onProgress={player.handleProgress}
      onPlaybackRateChange={player.setPlaybackRate}
      onError={player.handleError}
    />
  );
});
