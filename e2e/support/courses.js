import {pressButton} from './preview.js';

export function shareIntoApp(page, text) {
  return page.evaluate(
    sharedText =>
      window.previewServices.incomingShares.simulateShare(sharedText),
    text,
  );
}

export function setOnline(page, isOnline) {
  return page.evaluate(
    value => window.previewServices.network.setOnline(value),
    isOnline,
  );
}

// Shares a video link, imports it and opens its new note.
export async function importAndOpenLecture(page, videoUrl) {
  await shareIntoApp(page, videoUrl);
  await pressButton(page, 'Import');
  await pressButton(page, 'Take notes');
}
