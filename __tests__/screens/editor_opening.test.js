import {when} from 'mobx';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {PagePainter} from '../../src/components/editor/page_painter';
import {PageViewport} from '../../src/components/editor/page_viewport';
import {Editor} from '../../src/screens/editor/Editor';
import {seedPages} from '../../test/editor';
import {openNoteFromLibrary} from '../../test/library';
import {drawStroke} from '../../test/pointer_input';
import {createLine} from '../../test/rendering';
import {pressButton, renderApp} from '../../test/screens';
import {hasInkAt, VIEWPORT_SIZE} from '../../test/viewport';

async function renderLibrary(noteOptions) {
  const app = await renderApp();
  const ids = await act(async () => seedPages(app, noteOptions));
  return {...app, ...ids};
}

// Calls interruptOpening after the store has opened the note and before its views have mounted.
function openNoteWithInterruption({workspace}, interruptOpening) {
  when(() => workspace.editor !== null, interruptOpening);
  return openNoteFromLibrary('Algebra', 'Week 1');
}

async function relockWhileOpening() {
  const {store, notebookId} = await renderLibrary();
  await act(() => store.lock.addLock(notebookId));
  await openNoteWithInterruption(store, () => store.lock.closeAllNotebooks());
  await screen.findByRole('button', {name: 'Unlock'});
  return store;
}

afterEach(() => jest.restoreAllMocks());

describe('opening a note', () => {
  it('shows the pages only after their first layout', async () => {
    await renderLibrary();
    await openNoteFromLibrary('Algebra', 'Week 1');
    const viewport = await screen.findByTestId('page-viewport');
    expect(viewport).not.toBeVisible();

    fireEvent(screen.UNSAFE_getByType(PageViewport), 'layout', {
      nativeEvent: {layout: VIEWPORT_SIZE},
    });

    expect(viewport).toBeVisible();
  });

  it('shows stored and new ink at a pen-up before the first frame', async () => {
    await renderLibrary({items: [createLine(100)]});
    jest.spyOn(PagePainter.prototype, 'requestFrame').mockImplementation();
    await openNoteFromLibrary('Algebra', 'Week 1');

    await drawStroke([
      [100, 300],
      [200, 300],
    ]);

    expect([100, 300].map(y => hasInkAt(150, y))).toEqual([true, true]);
  });

  it('closes the note if the user leaves before its views mount', async () => {
    const {store} = await renderLibrary();
    const leaveEditor = jest.fn(() =>
      screen.UNSAFE_getByType(Editor.type).props.navigation.goBack(),
    );

    await openNoteWithInterruption(store, leaveEditor);

    await waitFor(() => expect(leaveEditor).toHaveReturned());
    expect(store.workspace.editor).toBeNull();
  });

  it('closes the note if its notebook relocks before its views mount', async () => {
    const store = await relockWhileOpening();

    expect(store.workspace.editor).toBeNull();
  });

  it('continues after Unlock if a relock interrupted it', async () => {
    await relockWhileOpening();

    await pressButton('Unlock');

    expect(await screen.findByTestId('note-workspace')).toBeOnTheScreen();
  });
});
