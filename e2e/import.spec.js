import {expect, test} from '@playwright/test';
import {
  SAMPLE_PLAYLIST,
  SAMPLE_PLAYLIST_URL,
} from '../dev/server/api/sample_course.js';
import {
  importAndOpenLecture,
  setOnline,
  shareIntoApp,
} from './support/courses.js';
import {expectPlayerState} from './support/player.js';
import {openPreview, openTab, pressButton} from './support/preview.js';

const [{providerVideoId: videoId}] = SAMPLE_PLAYLIST.videos;

test('1. Single video import: a shared link opens a note with the player at its start time', async ({
  page,
}) => {
  await openPreview(page);

  await importAndOpenLecture(
    page,
    `https://youtu.be/${videoId}?si=Ab12Cd34&t=702`,
  );

  await expectPlayerState(page, {videoId, seconds: 702});
});

test('11. Offline import: the course appears after reconnecting', async ({
  page,
}) => {
  await openPreview(page);
  await setOnline(page, false);

  await shareIntoApp(page, SAMPLE_PLAYLIST_URL);
  await expect(
    page.getByText('Connect to import; the link is saved'),
  ).toBeVisible();
  await pressButton(page, 'Done');
  await openTab(page, 'Courses');
  await setOnline(page, true);

  await expect(
    page.getByRole('button', {name: `${SAMPLE_PLAYLIST.title}, 12 lectures`}),
  ).toBeVisible();
});
