import {PLAYLIST_PAGE_SIZE} from '@scrawlback/common/limits.js';
import {ApiError} from '../api_error.js';

const DEFAULT_API_URL = 'https://www.googleapis.com/youtube/v3';
// A playlist page takes three calls, which must fit into the app's 10 s timeout.
const DEFAULT_TIMEOUT_MS = 3000;
const DURATION_PATTERN =
  /^P(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/;

const ERROR_CODE_BY_REASON = {
  playlistNotFound: 'lecture_not_found',
  videoNotFound: 'lecture_not_found',
  // The reason for a playlist id of the wrong form, such as a truncated one.
  invalid: 'lecture_not_found',
  playlistItemsNotAccessible: 'lecture_private',
  playlistForbidden: 'lecture_private',
  playlistOperationUnsupported: 'unsupported_link',
  invalidPageToken: 'invalid_request',
  quotaExceeded: 'provider_quota_exceeded',
  dailyLimitExceeded: 'provider_quota_exceeded',
};

// Returns null for a live or upcoming stream, whose duration is zero or absent.
function parseDurationSeconds(duration = '') {
  const [, days = 0, hours = 0, minutes = 0, seconds = 0] =
    DURATION_PATTERN.exec(duration) ?? [];
  const totalHours = Number(days) * 24 + Number(hours);
  return totalHours * 3600 + Number(minutes) * 60 + Number(seconds) || null;
}

function convertVideoResource({id, snippet, contentDetails}) {
  return {
    providerVideoId: id,
    title: snippet.title,
    durationSec: parseDurationSeconds(contentDetails?.duration),
  };
}

// A lecture provider on the YouTube Data API v3.
export function createYouTubeClient({
  apiKey,
  apiUrl = DEFAULT_API_URL,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  async function fetchJson(resource, parameters) {
    const query = new URLSearchParams({...parameters, key: apiKey});
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await fetch(`${apiUrl}/${resource}?${query}`, {signal});
      return {status: response.status, body: await response.json()};
    } catch (cause) {
      throw signal.aborted
        ? new ApiError(
            'provider_timeout',
            `YouTube ${resource}.list exceeded ${timeoutMs} ms`,
          )
        : new ApiError(
            'provider_unavailable',
            `YouTube ${resource}.list returned no JSON response`,
            {cause},
          );
    }
  }

  async function listResources(resource, consumeQuota, parameters) {
    await consumeQuota();
    const {status, body} = await fetchJson(resource, parameters);
    if (status !== 200) {
      const reason = body.error?.errors?.[0]?.reason;
      throw new ApiError(
        ERROR_CODE_BY_REASON[reason] ?? 'provider_unavailable',
        `YouTube ${resource}.list failed with status ${status} and reason ${reason}`,
      );
    }
    return body;
  }

  // Returns one entry per id. videos.list omits private and deleted videos, which become null.
  async function listVideos(videoIds, consumeQuota) {
    if (videoIds.length === 0) {
      return [];
    }
    const {items = []} = await listResources('videos', consumeQuota, {
      part: 'snippet,contentDetails',
      id: videoIds.join(','),
      fields: 'items(id,snippet/title,contentDetails/duration)',
    });
    const videosById = new Map(
      items.map(item => [item.id, convertVideoResource(item)]),
    );
    return videoIds.map(videoId => videosById.get(videoId) ?? null);
  }

  return {
    async getVideo(videoId, consumeQuota) {
      const [video] = await listVideos([videoId], consumeQuota);
      if (!video) {
        throw new ApiError(
          'lecture_not_found',
          `Video ${videoId} is private, deleted or unknown`,
        );
      }
      return video;
    },

    async getPlaylistTitle(playlistId, consumeQuota) {
      const {items = []} = await listResources('playlists', consumeQuota, {
        part: 'snippet',
        id: playlistId,
      });
      if (items.length === 0) {
        throw new ApiError(
          'lecture_not_found',
          `Playlist ${playlistId} is deleted or unknown`,
        );
      }
      return items[0].snippet.title;
    },

    async getPlaylistPage(playlistId, pageToken, consumeQuota) {
      const page = await listResources('playlistItems', consumeQuota, {
        part: 'contentDetails',
        playlistId,
        maxResults: PLAYLIST_PAGE_SIZE,
        ...(pageToken && {pageToken}),
      });
      const videoIds = page.items.map(item => item.contentDetails.videoId);
      return {
        entries: await listVideos(videoIds, consumeQuota),
        totalCount: page.pageInfo.totalResults,
        nextPageToken: page.nextPageToken ?? null,
      };
    },
  };
}
