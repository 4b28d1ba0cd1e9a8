import {BackHandler} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {Editor} from '../../src/screens/editor/Editor';
import {failFileWrites, seedPages} from '../../test/editor';
import {openLectureScreen} from '../../test/lecture_screen';
import {getPlayerState} from '../../test/player';
import {drawRectangle} from '../../test/pointer_input';
import {TEST_VIDEO} from '../../test/repositories';
import {pressButton} from '../../test/screens';

async function openNoteWithUnsavedStroke() {
  const app = await openLectureScreen();
  jest.spyOn(app.repositories.items, 'saveItem').mockImplementation(() => {
    throw new Error('database or disk is full');
  });
  failFileWrites(app.services);
  await drawRectangle({x: 100, y: 100, w: 200, h: 100});
  return app;
}

function navigateToSecondNote(app, params) {
  const {navigation} = screen.UNSAFE_getByType(Editor.type).props;
  return act(async () => {
    const {noteId} = seedPages(app, {title: 'Week 2', video: TEST_VIDEO});
    navigation.navigate('Editor', {noteId, ...params});
  });
}

afterEach(() => jest.restoreAllMocks());

describe('leaving changes that could not be saved', () => {
  it('closes the note once the user confirms', async () => {
    const {store} = await openNoteWithUnsavedStroke();

    await pressButton('Back');
    await pressButton('Leave');

    expect(store.workspace.editor).toBeNull();
  });

  it("asks first on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const {store, editor} = await openNoteWithUnsavedStroke();
    const [[, handleBackPress]] = addListener.mock.calls;

    await act(async () => handleBackPress());
    await pressButton('Keep editing');

    expect(store.workspace.editor).toBe(editor);
  });

  it('asks first when another note is opened', async () => {
    const app = await openNoteWithUnsavedStroke();

    await navigateToSecondNote(app);
    await pressButton('Keep editing');

    expect(screen.getByRole('heading', {name: 'Week 1'})).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('opens and plays the note of new route params', async () => {
    const app = await openLectureScreen();
    const playFrom = {videoId: TEST_VIDEO.provider_video_id, seconds: 125};

    await navigateToSecondNote(app, {playFrom});

    expect(
      await screen.findByRole('heading', {name: 'Week 2'}),
    ).toBeOnTheScreen();
    expect(getPlayerState()).toMatchObject({seconds: 125, isPlaying: true});
  });

  it('closes a note that is deleted while it is open', async () => {
    const {store, noteId} = await openLectureScreen();

    await act(async () => store.library.deleteNote(noteId));

    expect(store.workspace.editor).toBeNull();
    expect(screen.getByRole('button', {name: 'Back'})).toBeOnTheScreen();
  });
});
