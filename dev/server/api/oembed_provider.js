import {buildVideoUrl} from '@scrawlback/common/lecture_link.js';
import {ApiError} from '../../../server/api_error.js';

const DEFAULT_OEMBED_URL = 'https://www.youtube.com/oembed';
const TIMEOUT_MS = 2000;

async function rejectPlaylist(playlistId) {
  throw new ApiError(
    'provider_unavailable',
    `Listing playlist ${playlistId} requires YOUTUBE_API_KEY`,
  );
}

// A lecture provider that needs no key. oEmbed gives a video's title, but no duration and no playlist entries.
export function createOEmbedProvider(oEmbedUrl = DEFAULT_OEMBED_URL) {
  // Returns null on any failure, so that a video can be imported without a network.
  async function fetchTitle(videoId) {
    const query = new URLSearchParams({
      url: buildVideoUrl(videoId),
      format: 'json',
    });
    try {
      const response = await fetch(`${oEmbedUrl}?${query}`, {
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      return response.ok ? (await response.json()).title : null;
    } catch {
      return null;
    }
  }

  return {
    async getVideo(videoId) {
      const title = (await fetchTitle(videoId)) ?? `YouTube video ${videoId}`;
      return {providerVideoId: videoId, title, durationSec: null};
    },
    getPlaylistTitle: rejectPlaylist,
    getPlaylistPage: rejectPlaylist,
  };
}
