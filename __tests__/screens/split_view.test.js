import {DeviceEventEmitter} from 'react-native';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {openLectureScreen} from '../../test/lecture_screen';
import {openNoteFromLibrary} from '../../test/library';
import {getPlayerState} from '../../test/player';
import {getViewport} from '../../test/pointer_input';
import {
  PHONE_SIZE,
  pressButton,
  pressControl,
  restartApp,
  waitForSheetsToClose,
} from '../../test/screens';

const DEFAULT_PLAYER_WIDTH = 472;
const PHONE_LANDSCAPE_SIZE = {width: 844, height: 390};

function getPlayer() {
  return screen.getByTestId('video-player');
}

function dragDivider(dx) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('split-divider'), [
      {state: State.BEGAN, absoluteX: 500},
      {state: State.ACTIVE, absoluteX: 500},
      {state: State.ACTIVE, absoluteX: 500 + dx},
      {state: State.END, absoluteX: 500 + dx},
    ]),
  );
}

function emitKeyboardEvent(eventName, height) {
  return act(async () =>
    DeviceEventEmitter.emit(eventName, {endCoordinates: {height}}),
  );
}

function resizeWindow(layout) {
  fireEvent(screen.getByTestId('note-workspace'), 'layout', {
    nativeEvent: {layout},
  });
}

async function insertTextBox(app) {
  await pressButton('Insert');
  await pressButton('Text box');
  await waitForSheetsToClose(app);
}

describe('the split view', () => {
  it('remembers a dragged size after a restart', async () => {
    const app = await openLectureScreen();
    await dragDivider(100);

    await restartApp(app);
    await openNoteFromLibrary('Algebra', 'Week 1');

    expect(getPlayer()).toHaveStyle({width: DEFAULT_PLAYER_WIDTH + 100});
  });

  it('enlarges a player on the right when dragged to the left', async () => {
    const {store} = await openLectureScreen();
    act(() => store.settings.updateSettings({player_side: 'right'}));

    await dragDivider(-100);

    expect(getPlayer()).toHaveStyle({width: DEFAULT_PLAYER_WIDTH + 100});
  });

  it('disables the divider during a stroke, so that a palm cannot drag it', async () => {
    const {editor} = await openLectureScreen();

    await act(async () => editor.setWriting(true));

    await waitFor(() =>
      expect(getByGestureTestId('split-divider').config.enabled).toBe(false),
    );
  });

  it('is adjustable for a screen reader', async () => {
    await openLectureScreen();

    fireEvent(
      screen.getByRole('adjustable', {name: 'Player size'}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'increment'}},
    );

    expect(getPlayer()).toHaveStyle({width: DEFAULT_PLAYER_WIDTH + 80});
  });

  it('cancels a drag of the scrubber when the window rotates', async () => {
    const {store} = await openLectureScreen();
    act(() => store.playback.scrubTo(240));

    resizeWindow(PHONE_SIZE);

    expect(screen.getByLabelText('Lecture position')).toHaveAccessibilityValue({
      text: '0:00',
    });
  });

  it('resizes from the menu, without dragging', async () => {
    await openLectureScreen();

    await pressButton('More actions');
    await pressControl('menuitem', 'Larger player');

    expect(getPlayer()).toHaveStyle({width: DEFAULT_PLAYER_WIDTH + 80});
  });

  it('pauses a player that is collapsed by a drag', async () => {
    await openLectureScreen();
    await pressButton('Play');

    await dragDivider(-400);

    expect(screen.queryByTestId('video-player')).toBeNull();
    expect(getPlayerState().isPlaying).toBe(false);
  });

  it('remounts neither the player nor the pages when the window changes', async () => {
    await openLectureScreen();
    const player = getPlayer();
    const viewport = getViewport();

    resizeWindow(PHONE_LANDSCAPE_SIZE);
    resizeWindow(PHONE_SIZE);

    expect(player).toBeOnTheScreen();
    expect(player).toHaveStyle({width: PHONE_SIZE.width});
    expect(getViewport()).toBe(viewport);
  });

  it("keeps playing above an upright phone's keyboard", async () => {
    const app = await openLectureScreen({windowSize: PHONE_SIZE});
    await pressButton('Play');
    await insertTextBox(app);

    await emitKeyboardEvent('keyboardWillShow', 336);

    expect(screen.getByTestId('note-workspace')).toHaveStyle({
      paddingBottom: 336,
    });
    expect(getPlayerState().isPlaying).toBe(true);
  });

  it('resumes a lecture that the keyboard had hidden', async () => {
    const app = await openLectureScreen({windowSize: PHONE_LANDSCAPE_SIZE});
    await pressButton('Play');
    await insertTextBox(app);
    await emitKeyboardEvent('keyboardWillShow', 200);
    expect(getPlayerState().isPlaying).toBe(false);

    await emitKeyboardEvent('keyboardWillHide', 0);

    expect(getPlayerState().isPlaying).toBe(true);
  });

  it('hides the player for as long as the keyboard leaves it no room', async () => {
    const app = await openLectureScreen({windowSize: PHONE_LANDSCAPE_SIZE});
    await insertTextBox(app);

    await emitKeyboardEvent('keyboardWillShow', 200);
    expect(screen.queryByTestId('video-player')).toBeNull();
    await emitKeyboardEvent('keyboardWillHide', 0);

    expect(getPlayer()).toBeOnTheScreen();
  });
});
