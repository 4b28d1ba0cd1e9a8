import {act} from '@testing-library/react-native';
import {
  buildPlaylistUrl,
  parseLectureLink,
} from '@scrawlback/common/lecture_link.js';
import {startServer} from './classrooms';
import {createTestServices, launchTestStore} from './store';

export const PLAYLIST_ID = 'PLalgebra0123456789';
export const PLAYLIST_URL = buildPlaylistUrl(PLAYLIST_ID);
export const COURSE_ID = `playlist:${PLAYLIST_ID}`;

export function createVideo(lessonNumber) {
  return {
    providerVideoId: `lesson${String(lessonNumber).padStart(5, '0')}`,
    title: `Lesson ${lessonNumber}`,
    durationSec: 1820,
  };
}

export function createVideos(videoCount) {
  return Array.from({length: videoCount}, (_, index) => createVideo(index + 1));
}

// A null video is a private or deleted entry.
export function createPlaylist(videos, title = 'Algebra') {
  return {playlistId: PLAYLIST_ID, title, videos};
}

// Starts a server that knows one playlist, and returns it with a device that uses it.
export async function startLectureServer(videos = createVideos(3)) {
  const server = await startServer({playlists: [createPlaylist(videos)]});
  return {server, services: createTestServices({apiBaseUrl: server.baseUrl})};
}

export async function launchWithPlaylist(videos) {
  const {server, services} = await startLectureServer(videos);
  return {server, ...(await launchTestStore(services))};
}

export function importLink(store, url = PLAYLIST_URL) {
  return store.imports.queueImport({link: parseLectureLink(url)});
}

export function listLectureTitles(store) {
  return store.courses.listLectures(COURSE_ID).map(lecture => lecture.title);
}

export function shareIntoApp(services, text) {
  return act(async () => services.incomingShares.simulateShare(text));
}
