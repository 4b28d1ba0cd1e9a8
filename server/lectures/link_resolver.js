// A lecture provider has three methods, each of which throws an ApiError on failure:
//   getVideo(videoId, consumeQuota) -> {providerVideoId, title, durationSec}
//   getPlaylistTitle(playlistId, consumeQuota) -> string
//   getPlaylistPage(playlistId, pageToken, consumeQuota) -> {entries, totalCount, nextPageToken}
// An entry is a video, or null if the video is private or deleted. A provider awaits
// consumeQuota() before each call that costs quota; it throws when the client's share is used up.
import {parseLectureLink} from '@scrawlback/common/lecture_link.js';
import {MAX_PLAYLIST_VIDEOS} from '@scrawlback/common/limits.js';
import {ApiError} from '../api_error.js';

// A cursor is "<videos on earlier pages>.<provider's page token>".
const CURSOR_PATTERN = /^(\d{1,3})\.([\w=-]{1,512})$/;

function parseCursor(cursor) {
  if (!cursor) {
    return {videoCount: 0, pageToken: null};
  }
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match || Number(match[1]) >= MAX_PLAYLIST_VIDEOS) {
    throw new ApiError(
      'invalid_request',
      'cursor must be the nextCursor of an earlier response',
    );
  }
  return {videoCount: Number(match[1]), pageToken: match[2]};
}

function takeVideos(entries, maxCount) {
  const videos = [];
  let skipped = 0;
  for (const entry of entries) {
    if (videos.length === maxCount) {
      break;
    }
    if (entry) {
      videos.push(entry);
    } else {
      skipped += 1;
    }
  }
  return {videos, skipped};
}

async function resolvePlaylist(provider, playlistId, cursor, consumeQuota) {
  const {videoCount, pageToken} = parseCursor(cursor);
  // The page comes first, because only its error distinguishes private from missing.
  const {entries, totalCount, nextPageToken} = await provider.getPlaylistPage(
    playlistId,
    pageToken,
    consumeQuota,
  );
  const title = await provider.getPlaylistTitle(playlistId, consumeQuota);

  const {videos, skipped} = takeVideos(
    entries,
    MAX_PLAYLIST_VIDEOS - videoCount,
  );
  const nextVideoCount = videoCount + videos.length;
  const isLastPage = !nextPageToken || nextVideoCount === MAX_PLAYLIST_VIDEOS;
  const hasOmittedVideos =
    Boolean(nextPageToken) || entries.filter(Boolean).length > videos.length;
  return {
    kind: 'playlist',
    sourceId: playlistId,
    title,
    videos,
    skipped,
    totalCount,
    isTruncated: isLastPage
      ? hasOmittedVideos
      : totalCount > MAX_PLAYLIST_VIDEOS,
    nextCursor: isLastPage ? null : `${nextVideoCount}.${nextPageToken}`,
  };
}

async function resolveVideo(provider, videoId, consumeQuota) {
  const video = await provider.getVideo(videoId, consumeQuota);
  return {
    kind: 'video',
    sourceId: videoId,
    title: video.title,
    videos: [video],
    skipped: 0,
    totalCount: 1,
    isTruncated: false,
    nextCursor: null,
  };
}

// The provider receives only ids parsed from `url`, never `url` itself.
export async function resolveLectureLink(
  provider,
  {url, cursor, consumeQuota},
) {
  const link = parseLectureLink(url);
  if (!link) {
    throw new ApiError(
      'unsupported_link',
      'url is not a YouTube video or playlist link',
    );
  }
  return link.playlistId
    ? resolvePlaylist(provider, link.playlistId, cursor, consumeQuota)
    : resolveVideo(provider, link.videoId, consumeQuota);
}
