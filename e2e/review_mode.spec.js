import {expect, test} from '@playwright/test';
import {getByTitle} from './support/library.js';
import {countStoredStrokes, tapPage} from './support/pen.js';
import {
  expectPlayerState,
  setPlayerTime,
  stopPlayerClock,
} from './support/player.js';
import {
  loadSampleLibrary,
  openPreview,
  openTab,
  pressButton,
} from './support/preview.js';

test.beforeEach(async ({page}) => {
  await openPreview(page);
  await loadSampleLibrary(page);
});

test('review mode plays from tapped handwriting, fades later ink and follows the scrubber', async ({
  page,
}) => {
  await getByTitle(page, 'Continue').click();
  await setPlayerTime(page, 600);
  await pressButton(page, 'Review mode');
  const strokeCount = await countStoredStrokes(page);

  // The first letter of "Orthogonal vectors", written at 2:05.
  await tapPage(page, [92, 148]);

  await expectPlayerState(page, {seconds: 120, isPlaying: true});
  await expect(page.getByLabel('Play from 8:41')).toHaveCSS('opacity', '0.2');
  expect(await countStoredStrokes(page)).toBe(strokeCount);

  const {x, y, width} = await page.getByLabel('Lecture position').boundingBox();
  await page.mouse.move(x + 20, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.53, y + 22, {steps: 8});
  await expect(page.getByLabel('Play from 21:14')).toBeInViewport();
  await page.mouse.up();
  await expect(page.getByTestId('video-player')).toContainText('Playing · 22:');
});

test('the course timestamp list finds an exam topic and plays it', async ({
  page,
}) => {
  await stopPlayerClock(page);
  await openTab(page, 'Courses');
  await getByTitle(page, 'Introduction to Linear Algebra').click();
  await pressButton(page, 'All timestamps');
  await page.getByRole('radio', {name: 'Exam'}).click();

  await pressButton(page, '34:40, Exam');

  await expectPlayerState(page, {
    videoId: 'SampleLec01',
    seconds: 2080,
    isPlaying: true,
  });
  await expect(page.getByLabel('Play from 34:40')).toBeInViewport();
});
