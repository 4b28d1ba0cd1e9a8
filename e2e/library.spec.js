import {expect, test} from '@playwright/test';
import {
  createAndOpenNote,
  getByTitle,
  openNoteFromLibrary,
  submitName,
} from './support/library.js';
import {
  chooseLongPressAction,
  openPreview,
  pressButton,
  restartPreview,
} from './support/preview.js';

function goBack(page) {
  return page
    .getByRole('link', {name: /back/i})
    .or(page.getByRole('button', {name: /\bback\b/i}))
    .click();
}

// Creates the notebook "Algebra" with one note, and ends on the Notebook screen.
async function createTitledNote(page, title) {
  await createAndOpenNote(page);
  await pressButton(page, 'Back');
  await chooseLongPressAction(getByTitle(page, 'Untitled note'), 'Rename');
  await submitName(page, 'Title', title, 'Save');
}

async function createAndSelectFolder(page, name) {
  await pressButton(page, 'New folder');
  await submitName(page, 'Name', name);
  await pressButton(page, name);
}

async function lockNotebook(page, title) {
  await chooseLongPressAction(getByTitle(page, title), 'Lock');
  await expect(getByTitle(page, title)).toHaveAccessibleName(/Locked/);
}

test.beforeEach(({page}) => openPreview(page));

test('9. Notebook lock: cancelling biometrics returns to the Library', async ({
  page,
}) => {
  await createTitledNote(page, 'Exam answers');
  await goBack(page);
  await lockNotebook(page, 'Algebra');
  await page.evaluate(() => {
    window.previewServices.biometrics.result = 'cancelled';
  });

  await pressButton(page, 'Algebra, 1 note, Locked');

  await page.waitForFunction(
    () => window.previewServices.biometrics.promptCount === 1,
  );
  await expect(getByTitle(page, 'Algebra')).toBeVisible();
  await expect(page.getByText('Exam answers')).toHaveCount(0);
});

test('a relock closes the editor and the sheet above it', async ({page}) => {
  const titleField = page.getByRole('textbox', {name: 'Title'});
  await createTitledNote(page, 'Exam answers');
  await goBack(page);
  await lockNotebook(page, 'Algebra');
  await openNoteFromLibrary(page, 'Algebra', 'Exam answers');
  await pressButton(page, 'More actions');
  await page.getByRole('menuitem', {name: 'Rename'}).click();
  await expect(titleField).toHaveValue('Exam answers');

  await page.locator('[name=background]').dispatchEvent('click');

  await expect(page.getByText('Exam answers')).toHaveCount(0);
  await expect(titleField).toHaveCount(0);
  await pressButton(page, 'Unlock');
  await expect(page.getByText('Exam answers')).toBeVisible();
});

test('a note in nested folders is found, deleted and restored', async ({
  page,
}) => {
  const searchField = page.getByRole('searchbox');
  const note = getByTitle(page, 'Théorème spectral');

  await test.step('create it two folders deep', async () => {
    await createAndSelectFolder(page, 'Autumn');
    await createAndSelectFolder(page, 'Maths');
    await createTitledNote(page, 'Théorème spectral');
  });

  await test.step('search skips it once it is deleted', async () => {
    await chooseLongPressAction(note, 'Delete');
    await restartPreview(page);
    await searchField.fill('SPECTRAL theoreme');
    await expect(page.getByText('No results')).toBeVisible();
  });

  await test.step('restore it and open it from search', async () => {
    await pressButton(page, 'Recently Deleted');
    await expect(page.getByText('Algebra · 30 days left')).toBeVisible();
    await pressButton(page, 'Restore Théorème spectral');
    await goBack(page);
    await note.click();
    await expect(
      page.getByRole('button', {name: 'Pages', exact: true}),
    ).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('deleting the folders moves its notebook to the root', async () => {
    await pressButton(page, 'My notebooks');
    await expect(page.getByText(/^No notebooks here/)).toBeVisible();
    await chooseLongPressAction(
      page.getByRole('button', {name: 'Autumn', exact: true}),
      'Delete',
    );
    await pressButton(page, 'Delete');
    await expect(getByTitle(page, 'Algebra')).toBeVisible();
  });
});
