import {cacheLectureProvider} from '../../../server/lectures/provider_cache.js';
import {createYouTubeClient} from '../../../server/lectures/youtube_client.js';
import {createMemoryLectureProvider} from './memory/lecture_provider.js';
import {createOEmbedProvider} from './oembed_provider.js';
import {SAMPLE_PLAYLIST} from './sample_course.js';

function createRemoteProvider({YOUTUBE_API_KEY, YOUTUBE_API_URL, OEMBED_URL}) {
  if (!YOUTUBE_API_KEY) {
    return createOEmbedProvider(OEMBED_URL);
  }
  return cacheLectureProvider(
    createYouTubeClient({apiKey: YOUTUBE_API_KEY, apiUrl: YOUTUBE_API_URL}),
  );
}

// Serves the sample course from memory, and every other id from YouTube.
export function createDevLectureProvider(environment) {
  const sampleProvider = createMemoryLectureProvider();
  sampleProvider.setPlaylist(SAMPLE_PLAYLIST);
  const remoteProvider = createRemoteProvider(environment);

  function selectProvider(id) {
    return sampleProvider.hasLecture(id) ? sampleProvider : remoteProvider;
  }

  return {
    getVideo: (id, consumeQuota) =>
      selectProvider(id).getVideo(id, consumeQuota),
    getPlaylistTitle: (id, consumeQuota) =>
      selectProvider(id).getPlaylistTitle(id, consumeQuota),
    getPlaylistPage: (id, pageToken, consumeQuota) =>
      selectProvider(id).getPlaylistPage(id, pageToken, consumeQuota),
  };
}
