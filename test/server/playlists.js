import {buildPlaylistUrl} from '@scrawlback/common/lecture_link.js';

// Returns {playlistId, title, url, videos}. Entry `index` is titled "Lecture <index + 1>",
// or is null (private or deleted) if `unavailableIndexes` includes it.
export function createTestPlaylist({
  entryCount,
  unavailableIndexes = [],
  playlistId = 'PLtestCourse',
  title = 'Test Course',
}) {
  const videos = Array.from({length: entryCount}, (_, index) =>
    unavailableIndexes.includes(index)
      ? null
      : {
          providerVideoId: `video${String(index + 1).padStart(6, '0')}`,
          title: `Lecture ${index + 1}`,
          durationSec: 1800 + index,
        },
  );
  return {playlistId, title, url: buildPlaylistUrl(playlistId), videos};
}
