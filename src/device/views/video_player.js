import {isVideoId} from '@scrawlback/common/lecture_link.js';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {YoutubeEmbed} from './youtube_embed';

const MAX_CONSECUTIVE_RESTARTS = 3;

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
  // Since the video last moved. iOS routinely terminates the process of a backgrounded WebView.
  const terminationCountRef = useRef(0);
  // The library interpolates videoId into the page's script unescaped.
  const isValidVideoId = isVideoId(videoId);

  const reportUnavailable = useEffectEvent(() => onError('unavailable'));
  useEffect(() => {
    if (!isValidVideoId) {
      reportUnavailable();
    }
  }, [isValidVideoId]);

  function handleProgress(seconds) {
    if (Math.floor(seconds) !== Math.floor(restart.seconds)) {
      terminationCountRef.current = 0;
    }
    positionSecondsRef.current = seconds;
    onProgress(seconds);
  }

  function handleProcessTermination() {
    terminationCountRef.current += 1;
    if (terminationCountRef.current > MAX_CONSECUTIVE_RESTARTS) {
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
