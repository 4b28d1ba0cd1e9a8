import {PEN_IDLE_TIMEOUT_MS} from '../../../src/stores/models/WritingPause';
import {openTestLecture, VIDEO_ID} from '../../../test/playback';

async function playChipUnderSheet() {
  const app = await openTestLecture();
  app.store.feedback.changeOpenSheetCount(1);
  app.playback.playFrom({videoId: VIDEO_ID, seconds: 125});
  return app;
}

afterEach(() => jest.useRealTimers());

it('plays a chip that was tapped in a sheet once the sheet has closed', async () => {
  const {store, player} = await playChipUnderSheet();
  expect(player.is_playing).toBe(false);

  store.feedback.changeOpenSheetCount(-1);

  expect(player).toMatchObject({is_playing: true, position_seconds: 125});
});

it('waits for a dialog that outlasts the sheet', async () => {
  const {store, player} = await playChipUnderSheet();
  store.feedback.showAlert({title: 'Restored'});

  store.feedback.changeOpenSheetCount(-1);

  expect(player.is_playing).toBe(false);
});

it.each([
  ['left the app', app => app.services.lifecycle.setState('background')],
  ['closed the note', app => app.store.workspace.closeNote()],
])('does not resume if the student has %s', async (_, stopPlayback) => {
  const app = await playChipUnderSheet();
  stopPlayback(app);

  app.store.feedback.changeOpenSheetCount(-1);

  expect(app.player.is_playing).toBe(false);
});

it('resumes when the photo picker is cancelled', async () => {
  const {store, playback, player} = await openTestLecture();
  const insertion = store.elements.insertImage();
  playback.playVideo();

  await insertion;

  expect(player.is_playing).toBe(true);
});

it('keeps the pen idle timeout from resuming under a sheet', async () => {
  const {store, editor, playback, player} = await openTestLecture();
  jest.useFakeTimers();
  store.settings.updateSettings({pause_while_writing: true});
  playback.playVideo();
  editor.setWriting(true);
  editor.setWriting(false);
  store.feedback.changeOpenSheetCount(1);

  jest.advanceTimersByTime(PEN_IDLE_TIMEOUT_MS);

  expect(player.is_playing).toBe(false);
});
