import {
  buildPlaylistUrl,
  buildVideoUrl,
} from '@scrawlback/common/lecture_link.js';

// A link is a result of parseLectureLink. One that names a playlist stands for the whole playlist.

export function getCourseSource({videoId, playlistId}) {
  const source_kind = playlistId ? 'playlist' : 'video';
  const source_id = playlistId ?? videoId;
  // The id derives from the source, so a second import or a second device duplicates nothing.
  return {id: `${source_kind}:${source_id}`, source_kind, source_id};
}

export function getCourseLink({source_kind, source_id}) {
  return {
    videoId: source_kind === 'video' ? source_id : null,
    playlistId: source_kind === 'playlist' ? source_id : null,
    startSeconds: null,
  };
}

// The canonical URL, without the tracking parameters and the text around a shared link.
export function formatLectureLink({videoId, playlistId, startSeconds}) {
  if (!videoId) {
    return buildPlaylistUrl(playlistId);
  }
  const videoUrl = buildVideoUrl(videoId, startSeconds);
  return playlistId ? `${videoUrl}&list=${playlistId}` : videoUrl;
}

// Returns listedIds in order. A stored video that the playlist no longer lists can have a note, so
// it stays, after the video that preceded it.
export function mergeVideoOrder(storedIds, listedIds) {
  const mergedIds = [...listedIds];
  const listedIdSet = new Set(listedIds);
  storedIds.forEach((videoId, index) => {
    if (!listedIdSet.has(videoId)) {
      mergedIds.splice(mergedIds.indexOf(storedIds[index - 1]) + 1, 0, videoId);
    }
  });
  return mergedIds;
}
