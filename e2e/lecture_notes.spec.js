import {expect, test} from '@playwright/test';
import {buildVideoUrl} from '../common/lecture_link.js';
import {
  SAMPLE_PLAYLIST,
  SAMPLE_PLAYLIST_URL,
} from '../dev/server/api/sample_course.js';
import {importAndOpenLecture, shareIntoApp} from './support/courses.js';
import {queryColumn} from './support/database.js';
import {getByTitle} from './support/library.js';
import {countStoredStrokes, drawStroke, tapPage} from './support/pen.js';
import {expectPlayerState, setPlayerTime} from './support/player.js';
import {openPreview, pressButton, restartPreview} from './support/preview.js';

const [LECTURE] = SAMPLE_PLAYLIST.videos;

// A wavy line from x 100 to 300 that ends at y, with varying pressure.
function createWord(y) {
  return Array.from({length: 41}, (_, index) => {
    const wave = Math.sin((index * Math.PI) / 4);
    return [100 + index * 5, y + wave * 10, 0.5 + wave * 0.3];
  });
}

function expectStrokeCount(page, expectedCount) {
  return expect.poll(() => countStoredStrokes(page)).toBe(expectedCount);
}

test('a student imports a lecture, writes beside it and returns through a chip', async ({
  page,
}) => {
  await openPreview(page);

  await test.step('1. Single video import', async () => {
    await importAndOpenLecture(page, buildVideoUrl(LECTURE.providerVideoId));
    await expectPlayerState(page, {videoId: LECTURE.providerVideoId});
    await expectStrokeCount(page, 0);
    await pressButton(page, 'Back');
  });

  await test.step('2. Playlist import', async () => {
    await shareIntoApp(page, SAMPLE_PLAYLIST_URL);
    await pressButton(page, 'Import');
    await expect(page.getByText('12 lectures added.')).toBeVisible();
    await pressButton(page, 'Open course');
    await getByTitle(page, LECTURE.title).click();
  });

  await test.step('5. Undo and redo', async () => {
    await pressButton(page, 'Play');
    for (const y of [120, 184, 248]) {
      await drawStroke(page, createWord(y));
    }
    await expectStrokeCount(page, 3);
    await pressButton(page, 'Undo');
    await pressButton(page, 'Undo');
    await pressButton(page, 'Redo');
    await expectStrokeCount(page, 2);
  });

  const chip = page.getByRole('button', {name: 'Play from 2:05'});

  await test.step('3. Timestamp insert', async () => {
    await setPlayerTime(page, 125);
    await pressButton(page, 'Insert timestamp');
    await expect(chip).toHaveText('2:05');
  });

  await test.step('4. Timestamp seek, after a restart', async () => {
    await setPlayerTime(page, 600);
    await expect
      .poll(() => queryColumn(page, 'SELECT position_sec FROM videos'))
      .toContain(600);
    await restartPreview(page);
    await getByTitle(page, 'Continue').click();
    await expectPlayerState(page, {seconds: 600, isPlaying: false});
    await setPlayerTime(page, 600);

    // The chip is where the last word ended.
    await tapPage(page, [345, 248]);

    await expectPlayerState(page, {seconds: 125, isPlaying: true});
    await expectStrokeCount(page, 2);
  });
});
