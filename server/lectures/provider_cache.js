import {LRUCache} from 'lru-cache';

const CACHE_TTL_MS = 5 * 60 * 1000;
const MAX_CACHE_ENTRIES = 2000;

// Wraps a lecture provider so that a class importing one playlist spends its quota once.
// Concurrent identical calls share one request, and failures are not cached.
export function cacheLectureProvider(provider) {
  const cache = new LRUCache({
    max: MAX_CACHE_ENTRIES,
    ttl: CACHE_TTL_MS,
    // A request whose entry is evicted while it is pending still returns its result.
    ignoreFetchAbort: true,
    fetchMethod: (key, staleValue, {context: loadValue}) => loadValue(),
  });

  function loadCached(key, loadValue) {
    return cache.fetch(key, {context: loadValue});
  }

  return {
    getVideo: (videoId, consumeQuota) =>
      loadCached(`video ${videoId}`, () =>
        provider.getVideo(videoId, consumeQuota),
      ),
    getPlaylistTitle: (playlistId, consumeQuota) =>
      loadCached(`title ${playlistId}`, () =>
        provider.getPlaylistTitle(playlistId, consumeQuota),
      ),
    getPlaylistPage: (playlistId, pageToken, consumeQuota) =>
      loadCached(`page ${playlistId} ${pageToken ?? ''}`, () =>
        provider.getPlaylistPage(playlistId, pageToken, consumeQuota),
      ),
  };
}
