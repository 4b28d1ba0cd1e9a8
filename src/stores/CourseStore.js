import {reaction} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {ApiError} from '../api/ApiClient';
import {LecturesApi} from '../api/LecturesApi';
import {refreshStaleMetadata} from './course_metadata';
import {readData, writeData} from './repository_access';

export const CourseStore = types
  .model('CourseStore', {})
  .views(self => ({
    get all_courses() {
      return readData(self, ({courses}) => courses.listCourses());
    },
    getCourse(courseId) {
      return self.all_courses.find(course => course.id === courseId);
    },
    listLectures(courseId) {
      return readData(self, ({courses}) => courses.listLectures(courseId));
    },
    findCourseOfVideo(videoId) {
      return readData(self, ({courses}) => courses.findCourseOfVideo(videoId));
    },
    findLectureNoteId(videoId) {
      return readData(self, ({videos}) => videos.findLectureNoteId(videoId));
    },
    getNextVideo(videoId) {
      const course = self.findCourseOfVideo(videoId);
      const lectures = course ? self.listLectures(course.id) : [];
      const index = lectures.findIndex(
        lecture => lecture.provider_video_id === videoId,
      );
      return (
        lectures.slice(index + 1).find(lecture => lecture.available) ?? null
      );
    },
  }))
  .actions(self => {
    const root = getRoot(self);
    const {repositories, clock} = getEnv(self);
    const lecturesApi = new LecturesApi(getEnv(self));
    let isRefreshing = false;

    return {
      initializeStore() {
        const {device} = root;
        addDisposer(
          self,
          reaction(
            () => device.is_online && device.app_state === 'active',
            canRefresh => canRefresh && self.refreshMetadata(),
            {fireImmediately: true},
          ),
        );
      },

      async refreshMetadata() {
        if (isRefreshing) {
          return;
        }
        isRefreshing = true;
        try {
          await refreshStaleMetadata({
            repositories,
            lecturesApi,
            nowMs: clock.getWallTimeMs(),
            onChange: () => isAlive(root) && root.notifyDataChanged(),
          });
        } catch (error) {
          // After a failed request the metadata is still stale, so the next trigger retries.
          if (!(error instanceof ApiError)) {
            console.error(error);
          }
        } finally {
          isRefreshing = false;
        }
      },

      // The notebook also becomes the target for the course's other lectures.
      createLectureNote({courseId, videoId, notebookId}) {
        const {title} = repositories.videos.getVideo(videoId);
        self.setNotebook(courseId, notebookId);
        return root.library.createNote({notebookId, title, videoId});
      },

      setNotebook(courseId, notebookId) {
        writeData(self, ({courses}) =>
          courses.setNotebook(courseId, notebookId),
        );
      },

      // Notes stay, with the videos that they are linked to.
      deleteCourse(courseId) {
        writeData(self, ({courses, pendingImports, videos}) => {
          pendingImports.deleteImport(courseId);
          courses.deleteCourse(courseId);
          // A restore adds videos before the courses and notes that reference them.
          if (root.backup.activity !== 'restore') {
            videos.deleteUnreferencedVideos();
          }
        });
      },
    };
  });
