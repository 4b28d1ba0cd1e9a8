import {ApiClient} from './ApiClient';

const PERMANENT_ERROR_CODES = [
  'unsupported_link',
  'lecture_not_found',
  'lecture_private',
];

// Whether repeating the request cannot succeed.
export function isPermanentLectureError(error) {
  return PERMANENT_ERROR_CODES.includes(error.code);
}

// Needs no account.
export class LecturesApi {
  constructor(services) {
    this.client = new ApiClient(services);
  }

  fetchPage(url, cursor) {
    return this.client.sendRequest('GET', '/lectures/resolve', {
      query: {url, cursor},
    });
  }

  // Follows the cursor to the end. Resolves to {title, videos, skippedCount, isTruncated}.
  async fetchCourse(url, onProgress) {
    // A playlist can list one video twice; a Map keeps its first position.
    const videosById = new Map();
    let skippedCount = 0;
    let page = null;
    do {
      page = await this.fetchPage(url, page?.nextCursor);
      page.videos.forEach(video =>
        videosById.set(video.providerVideoId, video),
      );
      skippedCount += page.skipped;
      onProgress?.({
        title: page.title,
        loadedCount: videosById.size,
        totalCount: page.totalCount,
      });
    } while (page.nextCursor);

    const videos = [...videosById.values()].map(video => ({
      provider_video_id: video.providerVideoId,
      title: video.title,
      duration_sec: video.durationSec,
    }));
    return {
      title: page.title,
      videos,
      skippedCount,
      isTruncated: page.isTruncated,
    };
  }
}
