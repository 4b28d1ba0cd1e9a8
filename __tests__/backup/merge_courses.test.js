import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {
  addCourse,
  createDevice,
  exchangeBackups,
  transferBackup,
} from '../../test/backup_devices';
import {TEST_VIDEO} from '../../test/repositories';

let deviceA;
let deviceB;

beforeEach(async () => {
  const cloud = createFakeCloud();
  deviceA = await createDevice(cloud);
  deviceB = await createDevice(cloud);
});

describe('a course', () => {
  let courseId;

  beforeEach(async () => {
    courseId = addCourse(deviceA);
    await transferBackup(deviceA, deviceB);
  });

  function countCourses({repositories}) {
    return repositories.courses.listCourses().length;
  }

  it('is deleted on both devices when A deleted it', async () => {
    deviceA.repositories.courses.deleteCourse(courseId);

    await exchangeBackups(deviceA, deviceB);

    expect([deviceA, deviceB].map(countCourses)).toEqual([0, 0]);
  });

  it('stays when A imported it again after deleting it', async () => {
    deviceA.repositories.courses.deleteCourse(courseId);
    deviceA.clock.advanceTime(1000);
    addCourse(deviceA);

    await exchangeBackups(deviceA, deviceB);

    expect([deviceA, deviceB].map(countCourses)).toEqual([1, 1]);
  });

  it('keeps the furthest progress of a lecture', async () => {
    const progress = {
      video_id: TEST_VIDEO.provider_video_id,
      duration_sec: null,
      completed: false,
    };
    deviceA.repositories.progress.saveProgress({
      ...progress,
      position_sec: 600,
    });
    deviceB.repositories.progress.saveProgress({...progress, position_sec: 30});

    await exchangeBackups(deviceA, deviceB);

    for (const {repositories} of [deviceA, deviceB]) {
      expect(repositories.videos.getVideo(progress.video_id).position_sec).toBe(
        600,
      );
    }
  });
});
