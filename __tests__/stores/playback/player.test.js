import {openTestEditor} from '../../../test/editor';
import {
  openTestLecture,
  OTHER_VIDEO,
  OTHER_VIDEO_ID,
  VIDEO_ID,
} from '../../../test/playback';
import {TEST_VIDEO} from '../../../test/repositories';

describe('seeking', () => {
  it('is clamped to the duration less one second', async () => {
    const {playback, player} = await openTestLecture();

    playback.playFrom({videoId: VIDEO_ID, seconds: 3669});

    expect(player.seek_request.seconds).toBe(2999);
  });

  it('is not clamped when the duration is null', async () => {
    const {playback, player} = await openTestLecture({
      video: {...TEST_VIDEO, duration_sec: null},
    });

    playback.playFrom({videoId: VIDEO_ID, seconds: 3669});

    expect(player.seek_request.seconds).toBe(3669);
  });

  it('reaches the part of a live stream beyond its first reported duration', async () => {
    const {playback, player} = await openTestLecture();
    player.handleProgress(3200);

    playback.seekTo(3100);

    expect(player.position_seconds).toBe(3100);
  });
});

describe('getVideoTime', () => {
  it('is null until the player is ready', async () => {
    const {store} = await openTestEditor({video: TEST_VIDEO});

    expect(store.playback.getVideoTime()).toEqual({
      video_id: null,
      video_time_ms: null,
    });
  });

  it('is the last reported position', async () => {
    const {playback, player} = await openTestLecture();

    player.handleProgress(125.25);

    expect(playback.getVideoTime()).toEqual({
      video_id: VIDEO_ID,
      video_time_ms: 125250,
    });
  });
});

describe('a chip of another lecture', () => {
  async function playOtherLecture(noteOptions) {
    const app = await openTestLecture(noteOptions);
    app.repositories.videos.saveVideo(OTHER_VIDEO);
    app.player.handleProgress(600);
    app.playback.playFrom({videoId: OTHER_VIDEO_ID, seconds: 90});
    app.player.handleReady({durationSec: 2400});
    return app;
  }

  it('plays its own video', async () => {
    const {player} = await playOtherLecture();

    expect(player).toMatchObject({
      video_id: OTHER_VIDEO_ID,
      position_seconds: 90,
      is_playing: true,
    });
  });

  it('returns to where the note’s lecture was left', async () => {
    const {playback, player} = await playOtherLecture();

    playback.loadNoteVideo();

    expect(player).toMatchObject({video_id: VIDEO_ID, position_seconds: 600});
  });

  it('leaves the saved position of the other lecture unchanged', async () => {
    const {player, repositories} = await playOtherLecture();

    player.handleProgress(200);

    expect(repositories.videos.getVideo(OTHER_VIDEO_ID).position_sec).toBe(0);
  });

  it('plays in a note that has no lecture', async () => {
    const {playback} = await playOtherLecture({video: null});

    expect(playback.video_id).toBe(OTHER_VIDEO_ID);
  });
});

describe('a failed load', () => {
  it('is retried when a chip is tapped', async () => {
    const {playback, player} = await openTestLecture();
    player.handleError('load_failed');

    playback.playFrom({videoId: VIDEO_ID, seconds: 125});

    expect(player).toMatchObject({status: 'loading', is_playing: true});
  });

  it('is retried when the app returns from the background', async () => {
    const {player, services} = await openTestLecture();
    services.lifecycle.setState('background');
    player.handleError('load_failed');

    services.lifecycle.setState('active');

    expect(player.status).toBe('loading');
  });

  it('does not play on reconnecting because a chip was tapped offline', async () => {
    const {playback, player, services} = await openTestLecture();
    services.network.setOnline(false);
    player.handleError('load_failed');
    playback.playFrom({videoId: VIDEO_ID, seconds: 125});

    services.network.setOnline(true);

    expect(player).toMatchObject({status: 'loading', is_playing: false});
  });
});
