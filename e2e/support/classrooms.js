import {randomUUID} from 'node:crypto';
import {pressButton} from './preview.js';

export function fillField(page, label, text) {
  return page.getByLabel(label, {exact: true}).last().fill(text);
}

// Creates a new account, starting from the sign-in form.
export async function signUp(page, displayName) {
  await pressButton(page, 'Create account');
  await fillField(page, 'Display name', displayName);
  await fillField(page, 'Email', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', randomUUID());
  await pressButton(page, 'Create account');
  await page.getByRole('switch', {name: 'I saved this code'}).click();
  await pressButton(page, 'Done');
}

export async function attachImages(page, pngBuffers) {
  await pressButton(page, 'Attach');
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', {name: 'Photos'}).click();
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles(
    pngBuffers.map(buffer => ({
      name: 'image.png',
      mimeType: 'image/png',
      buffer,
    })),
  );
}

// Adds a new account to the classroom through the API, and returns its sendPost(text).
export async function addApiMember(request, code) {
  const signUpResponse = await request.post('/api/auth/signup', {
    data: {
      email: `${randomUUID()}@example.com`,
      password: randomUUID(),
      displayName: 'B',
    },
  });
  const headers = {
    Authorization: `Bearer ${(await signUpResponse.json()).accessToken}`,
  };
  const joinResponse = await request.post('/api/classrooms/join', {
    headers,
    data: {code},
  });
  const postsPath = `/api/classrooms/${(await joinResponse.json()).id}/posts`;
  return text =>
    request.post(postsPath, {headers, data: {text, attachments: []}});
}
