import {openTestEditor} from './editor';
import {createElement} from './item_factories';
import {createLine} from './rendering';
import {TEST_VIDEO} from './repositories';

export const VIDEO_ID = TEST_VIDEO.provider_video_id;
export const OTHER_VIDEO = {
  provider_video_id: 'Lec02_abc-9',
  title: 'Matrices',
  duration_sec: 2400,
};
export const OTHER_VIDEO_ID = OTHER_VIDEO.provider_video_id;
export const COURSE_ID = 'playlist:PLalgebra0123456789';

// A horizontal line from x 100 to 200, written at that second of the video.
export function createTimedStroke(seconds, y = 100, videoId = VIDEO_ID) {
  return createLine(y, {
    width: 10,
    video_id: videoId,
    video_time_ms: seconds * 1000,
  });
}

export function createChip(payload, y = 300) {
  return createElement('timestamp', {
    x: 300,
    y,
    w: 80,
    h: 32,
    payload: {videoId: VIDEO_ID, ...payload},
  });
}

export function listChips(page) {
  return page.items.filter(item => item.kind === 'timestamp');
}

// Returns the course's id.
export function seedCourse(
  {courses, videos},
  lectures = [TEST_VIDEO, OTHER_VIDEO],
) {
  const [source_kind, source_id] = COURSE_ID.split(':');
  courses.queueCourse({
    id: COURSE_ID,
    source_kind,
    source_id,
    title: 'Linear Algebra',
  });
  lectures.forEach(videos.saveVideo);
  courses.saveVideoOrder(
    COURSE_ID,
    lectures.map(video => video.provider_video_id),
  );
  courses.setImportState(COURSE_ID, 'done');
  return COURSE_ID;
}

// For store tests, which have no video view: opens a note of TEST_VIDEO whose player is ready.
export async function openTestLecture(noteOptions) {
  const app = await openTestEditor({video: TEST_VIDEO, ...noteOptions});
  const {playback} = app.store;
  playback.player.handleReady({durationSec: null});
  return {...app, playback, player: playback.player};
}
