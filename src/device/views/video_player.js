import {isVideoId} from '@scrawlback/common/lecture_link.js';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {YoutubeEmbed} from './youtube_embed';

const MAX_RESTART_COUNT = 3;

// Restarts the embed at its last position when the system terminates the WebView's process.
export function VideoPlayer({
  videoId,
  startSeconds,
  onProgress,
  onError,
  ...embedProps
}) {
  const [restart, setRestart] = useState({
    count: 0,
    seconds: startSeconds ?? 0,
  });
  const positionSecondsRef = useRef(restart.seconds);
  // The library interpolates videoId into the page's script unescaped.
  const isValidVideoId = isVideoId(videoId);

  const reportUnavailable = useEffectEvent(() => onError('unavailable'));
  useEffect(() => {
    if (!isValidVideoId) {
      reportUnavailable();
    }
  }, [isValidVideoId]);

  function handleProgress(seconds) {
    positionSecondsRef.current = seconds;
    onProgress(seconds);
  }

  function handleProcessTermination() {
    if (restart.count >= MAX_RESTART_COUNT) {
      onError('load_failed');
      return;
    }
    setRestart({count: restart.count + 1, seconds: positionSecondsRef.current});
  }

  if (!isValidVideoId) {
    return null;
  }
  return (
    <YoutubeEmbed
      key={restart.count}
      {...embedProps}
      videoId={videoId}
      startSeconds={restart.seconds}
      onProgress={handleProgress}
      onError={onError}
      onProcessTermination={handleProcessTermination}
    />
  );
}
