import {PAGE_BOUNDS} from '../../../src/ink/page_size';
import {
  createChip,
  createTimedStroke,
  openTestLecture,
} from '../../../test/playback';

describe('playing from an item', () => {
  it('starts preroll_seconds before it was written', async () => {
    const {store, playback, player} = await openTestLecture();
    store.settings.updateSettings({preroll_seconds: 15});

    playback.playFromItem(createTimedStroke(125));

    expect(player.position_seconds).toBe(110);
  });

  it('starts at 0:00 for ink from the first seconds', async () => {
    const {playback, player} = await openTestLecture();

    playback.playFromItem(createTimedStroke(2));

    expect(player).toMatchObject({position_seconds: 0, is_playing: true});
  });

  it('is exact for a chip', async () => {
    const {playback, player} = await openTestLecture();

    playback.playFromItem(createChip({seconds: 125}));

    expect(player.position_seconds).toBe(125);
  });
});

describe('fade_time_ms', () => {
  it('is null outside review mode', async () => {
    const {playback, player} = await openTestLecture();

    player.handleProgress(180);

    expect(playback.fade_time_ms).toBeNull();
  });

  it('is null before the lecture has started', async () => {
    const {playback} = await openTestLecture();

    playback.toggleReviewMode();

    expect(playback.fade_time_ms).toBeNull();
  });

  it('follows the scrubber before the video seeks', async () => {
    const {playback} = await openTestLecture();
    playback.toggleReviewMode();

    playback.scrubTo(240);

    expect(playback.fade_time_ms).toBe(240000);
  });
});

describe('page following', () => {
  // Page n has one stroke, written at n minutes.
  async function openThreeWrittenPages() {
    const app = await openTestLecture({pageCount: 3});
    const {editor, playback} = app;
    editor.pages.forEach((page, index) =>
      editor.addStroke(page.id, createTimedStroke(60 * (index + 1), 700)),
    );
    editor.scrollToPage(app.pageId);
    await playback.timeline.refreshTimeline();
    return app;
  }

  it('scrolls to the ink that was being written', async () => {
    const {playback, player, editor} = await openThreeWrittenPages();
    playback.toggleReviewMode();

    player.handleProgress(130);

    expect(editor.scroll_request).toEqual({
      page_id: editor.pages[1].id,
      page_y: 700,
    });
  });

  it('follows the scrubber', async () => {
    const {playback, editor} = await openThreeWrittenPages();
    playback.toggleReviewMode();

    playback.scrubTo(200);

    expect(editor.current_page_index).toBe(2);
  });

  it('does not scroll to ink that is already on screen', async () => {
    const {playback, player, editor, pageId} = await openThreeWrittenPages();
    editor.setVisibleAreas([{pageId, bounds: PAGE_BOUNDS}]);
    playback.toggleReviewMode();

    player.handleProgress(70);

    expect(editor.scroll_request.page_y).toBeNull();
  });

  it('is off outside review mode', async () => {
    const {player, editor} = await openThreeWrittenPages();

    player.handleProgress(200);

    expect(editor.current_page_index).toBe(0);
  });

  it('leaves the page where it is on entering review mode', async () => {
    const {playback, player, editor} = await openThreeWrittenPages();
    player.handleProgress(200);

    playback.toggleReviewMode();

    expect(editor.current_page_index).toBe(0);
  });

  it('leaves the page where it is when the timeline refreshes', async () => {
    const {playback, player, editor, pageId} = await openThreeWrittenPages();
    editor.addStroke(editor.pages[2].id, createTimedStroke(190));
    editor.scrollToPage(pageId);
    player.handleProgress(200);
    playback.toggleReviewMode();

    await playback.timeline.refreshTimeline();

    expect(editor.current_page_index).toBe(0);
  });

  it('stays on a tapped word whose lead-in belongs to the previous page', async () => {
    const {playback, editor} = await openThreeWrittenPages();
    playback.toggleReviewMode();
    editor.scrollToPage(editor.pages[1].id);

    playback.playFromItem(editor.pages[1].items[0]);

    expect(editor.current_page_index).toBe(1);
  });

  it('continues once playback passes the tapped word', async () => {
    const {playback, player, editor} = await openThreeWrittenPages();
    playback.toggleReviewMode();
    playback.playFromItem(editor.pages[1].items[0]);

    player.handleProgress(181);

    expect(editor.current_page_index).toBe(2);
  });
});
