import {reopenNote, restartTestEditor} from '../../../test/editor';
import {openTestLecture, VIDEO_ID} from '../../../test/playback';

async function playLectureTo(seconds) {
  const app = await openTestLecture();
  app.playback.playVideo();
  app.player.handleProgress(seconds);
  return {...app, readVideo: () => app.repositories.videos.getVideo(VIDEO_ID)};
}

it('resumes after the app is killed while playing', async () => {
  const {store} = await restartTestEditor(await playLectureTo(1040));

  expect(store.playback.player).toMatchObject({
    position_seconds: 1040,
    is_playing: false,
  });
});

it('saves once in five seconds of playback', async () => {
  const {player, repositories} = await playLectureTo(100);
  const saveProgress = jest.spyOn(repositories.progress, 'saveProgress');

  for (let seconds = 100; seconds <= 120; seconds += 0.25) {
    player.handleProgress(seconds);
  }

  expect(saveProgress).toHaveBeenCalledTimes(4);
});

it.each([
  ['the video is paused', app => app.playback.pauseVideo()],
  ['the note closes', app => app.store.workspace.closeNote()],
  [
    'the app goes to the background',
    app => app.services.lifecycle.setState('background'),
  ],
])('saves the exact second when %s', async (_, stopPlayback) => {
  const app = await playLectureTo(100);
  app.player.handleProgress(102.5);

  stopPlayback(app);

  expect(app.readVideo().position_sec).toBe(102);
});

it('does not write to the database during a stroke', async () => {
  const {editor, player, readVideo} = await playLectureTo(100);
  editor.setWriting(true);

  player.handleProgress(110);

  expect(readVideo().position_sec).toBe(100);
});

it('does not mark a lecture as watched for opening its note', async () => {
  const {store, repositories} = await openTestLecture();

  store.workspace.closeNote();

  expect(repositories.videos.getVideo(VIDEO_ID).watched_at).toBeNull();
});

it('keeps a lecture completed after it reached 95%', async () => {
  const {playback, readVideo} = await playLectureTo(2850);

  playback.seekTo(60);

  expect(readVideo()).toMatchObject({completed: 1, position_sec: 60});
});

it('reopens a finished lecture at its start', async () => {
  const app = await playLectureTo(3000);
  app.player.handleEnded();

  reopenNote(app);

  expect(app.player.position_seconds).toBe(0);
});

it('keeps playing when the position cannot be saved', async () => {
  const {player, repositories} = await playLectureTo(100);
  jest.spyOn(repositories.progress, 'saveProgress').mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  player.handleProgress(110);

  expect(player).toMatchObject({is_playing: true, position_seconds: 110});
});
