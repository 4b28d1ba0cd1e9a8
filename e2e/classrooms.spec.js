import {expect, test} from '@playwright/test';
import {createPng} from '../test/server/files.js';
import {
  addApiMember,
  attachImages,
  fillField,
  signUp,
} from './support/classrooms.js';
import {
  openPreview,
  openTab,
  pressButton,
  restartPreview,
} from './support/preview.js';

async function createClassroom(page) {
  await openTab(page, 'Classrooms');
  await pressButton(page, 'New classroom');
  await signUp(page, 'A');
  await fillField(page, 'Classroom name', 'Physics');
  await pressButton(page, 'Create');
  await openTab(page, 'Members');
  const inviteCode = await page.getByText(/^[A-Z2-9]{6}$/).textContent();
  await openTab(page, 'Feed');
  return inviteCode;
}

async function joinClassroom(page, inviteCode) {
  await openTab(page, 'Classrooms');
  await pressButton(page, 'Join with a code');
  await signUp(page, 'B');
  await fillField(page, 'Invite code', inviteCode);
  await pressButton(page, 'Join');
}

// Reports the delay instead of asserting it, because a loaded machine would make that unreliable.
async function reportDelay(name, waitForResult) {
  const startMs = Date.now();
  await waitForResult();
  console.log(`${name}: ${Date.now() - startMs} ms`);
}

test("10. Classrooms: B's image post, and then its deletion, reach A's open feed", async ({
  page: pageA,
  browser,
}) => {
  const contextB = await browser.newContext({
    viewport: {width: 390, height: 844},
  });
  const pageB = await contextB.newPage();
  await Promise.all([openPreview(pageA), openPreview(pageB)]);
  await joinClassroom(pageB, await createClassroom(pageA));

  await attachImages(pageB, [await createPng()]);
  await fillField(pageB, 'Write a post', 'My graph');
  await pressButton(pageB, 'Post');
  await reportDelay('Image visible after', () =>
    expect(pageA.getByTestId('post-image').locator('img')).toHaveJSProperty(
      'naturalWidth',
      40,
    ),
  );
  await expect(pageA.getByText('My graph')).toBeVisible();

  await pressButton(pageB, 'Actions for the post by B');
  await pageB.getByRole('menuitem', {name: 'Delete'}).click();
  await pressButton(pageB, 'Delete');
  await reportDelay('Post removed after', () =>
    expect(pageA.getByText('My graph')).toBeHidden(),
  );

  await contextB.close();
});

test('the feed loads older posts on scroll, and stays still when a post arrives', async ({
  page,
  request,
}) => {
  await openPreview(page);
  const sendPost = await addApiMember(request, await createClassroom(page));
  for (let postNumber = 1; postNumber <= 60; postNumber++) {
    await sendPost(`Post ${postNumber}`);
  }
  await restartPreview(page);
  await openTab(page, 'Classrooms');
  await page.getByRole('button', {name: /^Physics, /}).click();
  await page.getByText('Post 60').hover();

  const feed = page.getByTestId('feed');
  const firstPost = page.getByText('Post 1', {exact: true});
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    expect(await firstPost.isVisible()).toBe(true);
    expect(await feed.evaluate(element => element.scrollTop)).toBe(0);
  }).toPass();
  const boxBeforeArrival = await firstPost.boundingBox();
  await sendPost('Post 61');

  await expect(page.getByRole('button', {name: 'New posts'})).toBeVisible();
  expect(await firstPost.boundingBox()).toEqual(boxBeforeArrival);
});
