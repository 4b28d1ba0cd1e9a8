import {PLAYLIST_PAGE_SIZE} from '@scrawlback/common/limits.js';
import {ApiError} from '../../../../server/api_error.js';

function getLecture(lecturesById, id) {
  if (!lecturesById.has(id)) {
    throw new ApiError('lecture_not_found', `No lecture has the id ${id}`);
  }
  return lecturesById.get(id);
}

export function createMemoryLectureProvider() {
  const videosById = new Map();
  const playlistsById = new Map();

  function setVideo(video) {
    videosById.set(video.providerVideoId, video);
  }

  return {
    setVideo,

    // A null in `videos` is a private or deleted entry.
    setPlaylist({playlistId, title, videos}) {
      videos.filter(Boolean).forEach(setVideo);
      const videoIds = videos.map(video => video?.providerVideoId);
      playlistsById.set(playlistId, {title, videoIds});
    },

    deleteLecture(id) {
      videosById.delete(id);
      playlistsById.delete(id);
    },

    hasLecture(id) {
      return videosById.has(id) || playlistsById.has(id);
    },

    async getVideo(videoId) {
      return getLecture(videosById, videoId);
    },

    async getPlaylistTitle(playlistId) {
      return getLecture(playlistsById, playlistId).title;
    },

    async getPlaylistPage(playlistId, pageToken) {
      const {videoIds} = getLecture(playlistsById, playlistId);
      const startIndex = Number(pageToken ?? 0);
      const endIndex = startIndex + PLAYLIST_PAGE_SIZE;
      return {
        entries: videoIds
          .slice(startIndex, endIndex)
          .map(id => videosById.get(id) ?? null),
        totalCount: videoIds.length,
        nextPageToken: endIndex < videoIds.length ? String(endIndex) : null,
      };
    },
  };
}
