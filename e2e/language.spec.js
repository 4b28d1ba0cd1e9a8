import {expect, test} from '@playwright/test';

test.use({locale: 'ar-EG'});

test('12. Language and layout: an Arabic device gets Arabic tabs from right to left', async ({
  page,
}) => {
  await page.goto('/');

  const firstTab = page.getByRole('tab').first();
  // The first launch reloads once to change direction.
  await expect(async () => {
    await expect(firstTab).toHaveAccessibleName(/\p{Script=Arabic}/u);
    expect((await firstTab.boundingBox()).x).toBeGreaterThan(
      page.viewportSize().width / 2,
    );
  }).toPass();
});
