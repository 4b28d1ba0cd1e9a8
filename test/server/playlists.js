import {buildPlaylistUrl} from '@scrawlback/common/lecture_link.js';

const PLAYLIST_ID = 'PLtestCourse';

export const TEST_PLAYLIST = {
  playlistId: PLAYLIST_ID,
  title: 'Test Course',
  url: buildPlaylistUrl(PLAYLIST_ID),
  videos: [
    {providerVideoId: 'video000001', title: 'Lecture 1', durationSec: 1800},
  ],
};
