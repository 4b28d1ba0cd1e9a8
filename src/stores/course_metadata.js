import {buildVideoUrl} from '@scrawlback/common/lecture_link.js';
import {isPermanentLectureError} from '../api/LecturesApi';
import {
  formatLectureLink,
  getCourseLink,
  mergeVideoOrder,
} from '../utils/lecture_sources';

// YouTube's API policy allows stored metadata to be at most 30 days old.
const MAX_METADATA_AGE_MS = 30 * 24 * 60 * 60 * 1000;

// content is a result of LecturesApi.fetchCourse.
export function saveCourseContent(repositories, courseId, content) {
  const {courses, videos} = repositories;
  repositories.runInTransaction(() => {
    const storedIds = courses
      .listLectures(courseId)
      .map(video => video.provider_video_id);
    const listedIds = content.videos.map(video => video.provider_video_id);
    // A video that left the playlist may or may not still play; its own refresh decides.
    storedIds
      .filter(videoId => !listedIds.includes(videoId))
      .forEach(videos.expireMetadata);
    content.videos.forEach(videos.saveVideo);
    courses.saveVideoOrder(courseId, mergeVideoOrder(storedIds, listedIds));
    courses.markRefreshed(courseId, content.title);
  });
}

async function fetchUnlessRemoved(lecturesApi, url) {
  try {
    return await lecturesApi.fetchCourse(url);
  } catch (error) {
    if (isPermanentLectureError(error)) {
      return null;
    }
    throw error;
  }
}

async function refreshCourse(repositories, lecturesApi, course) {
  const content = await fetchUnlessRemoved(
    lecturesApi,
    formatLectureLink(getCourseLink(course)),
  );
  if (!content) {
    repositories.courses.markRefreshed(course.id, course.title);
  } else if (repositories.courses.getCourse(course.id)) {
    saveCourseContent(repositories, course.id, content);
  }
}

async function refreshVideo({videos}, lecturesApi, videoId) {
  const content = await fetchUnlessRemoved(lecturesApi, buildVideoUrl(videoId));
  if (content) {
    videos.saveVideo(content.videos[0]);
  } else {
    videos.markUnavailable(videoId);
  }
}

// Courses go first, because one request refreshes 50 of their videos. Calls onChange after each write.
export async function refreshStaleMetadata({
  repositories,
  lecturesApi,
  nowMs,
  onChange,
}) {
  const {courses, videos} = repositories;
  const cutoffMs = nowMs - MAX_METADATA_AGE_MS;
  for (const course of courses.listCoursesRefreshedBefore(cutoffMs)) {
    await refreshCourse(repositories, lecturesApi, course);
    onChange();
  }
  for (const videoId of videos.listVideoIdsRefreshedBefore(cutoffMs)) {
    await refreshVideo(repositories, lecturesApi, videoId);
    onChange();
  }
}
