import {PEN_IDLE_TIMEOUT_MS} from '../../../src/stores/models/WritingPause';
import {openTestLecture} from '../../../test/playback';

async function playWithWritingPause() {
  const app = await openTestLecture();
  jest.useFakeTimers();
  app.store.settings.updateSettings({pause_while_writing: true});
  app.playback.playVideo();
  app.player.handleProgress(125);
  return app;
}

function writeStroke({editor, playback}) {
  editor.setWriting(true);
  // The video view echoes its state.
  playback.handlePlayingChange(playback.player.is_playing);
  editor.setWriting(false);
}

afterEach(() => jest.useRealTimers());

it('is off by default', async () => {
  const app = await openTestLecture();
  app.playback.playVideo();

  writeStroke(app);

  expect(app.player.is_playing).toBe(true);
});

it('pauses the lecture when writing starts', async () => {
  const {editor, player} = await playWithWritingPause();

  editor.setWriting(true);

  expect(player.is_playing).toBe(false);
});

it('resumes two seconds earlier after the pen idle timeout', async () => {
  const app = await playWithWritingPause();
  writeStroke(app);

  jest.advanceTimersByTime(PEN_IDLE_TIMEOUT_MS);

  expect(app.player).toMatchObject({is_playing: true, position_seconds: 123});
});

it('restarts the timeout with each stroke', async () => {
  const app = await playWithWritingPause();
  writeStroke(app);
  jest.advanceTimersByTime(PEN_IDLE_TIMEOUT_MS - 1);
  writeStroke(app);

  jest.advanceTimersByTime(PEN_IDLE_TIMEOUT_MS - 1);

  expect(app.player.is_playing).toBe(false);
});

it('does not resume a video that was paused inside the player before writing', async () => {
  const app = await playWithWritingPause();
  app.playback.handlePlayingChange(false);
  writeStroke(app);

  jest.advanceTimersByTime(PEN_IDLE_TIMEOUT_MS);

  expect(app.player.is_playing).toBe(false);
});

it.each([
  ['presses Pause', app => app.playback.pauseVideo()],
  ['collapses the player', app => app.playback.setCollapsed(true)],
  ['leaves the app', app => app.services.lifecycle.setState('background')],
  ['closes the note', app => app.store.workspace.closeNote()],
])(
  'does not resume if the student %s during the timeout',
  async (_, stopPlayback) => {
    const app = await playWithWritingPause();
    writeStroke(app);
    stopPlayback(app);

    jest.advanceTimersByTime(PEN_IDLE_TIMEOUT_MS);

    expect(app.player.is_playing).toBe(false);
  },
);
