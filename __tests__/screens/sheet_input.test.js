import {BackHandler, Keyboard} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {useKeyboard} from 'react-native-actions-sheet/dist/src/hooks/useKeyboard';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {showSheet} from '../../src/components/sheets/sheet';
import {openLectureScreen} from '../../test/lecture_screen';
import {pressButton, typeText, waitForSheetsToClose} from '../../test/screens';

let backListeners;

beforeEach(() => {
  backListeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
});

// Android calls the listeners from the newest until one returns true.
function pressSystemBackButton() {
  return act(async () => {
    [...backListeners].reverse().some(listener => listener());
  });
}

// The library adds a back listener at each layout of its root view.
function layOutSheet() {
  const [rootView] = screen
    .UNSAFE_getByType(ActionSheet)
    .findAll(node => node.type === 'View');
  fireEvent(rootView, 'layout');
}

async function openSheetAboveNote() {
  const app = await openLectureScreen();
  await act(async () => {
    showSheet('name', {title: 'Rename', label: 'Name', submitLabel: 'Save'});
  });
  await screen.findByLabelText('Name');
  layOutSheet();
  return app;
}

describe("Android's back button with a sheet open", () => {
  it('closes the sheet and not the screen behind it', async () => {
    const app = await openSheetAboveNote();

    await pressSystemBackButton();
    await waitForSheetsToClose(app);

    expect(app.store.workspace.editor).not.toBeNull();
  });

  it('asks before discarding typed text', async () => {
    await openSheetAboveNote();
    await typeText('Name', 'Week 2');

    await pressSystemBackButton();
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Week 2')).toBeOnTheScreen();
  });

  it('does not ask about a discarded sheet that was rotated', async () => {
    const app = await openSheetAboveNote();
    await typeText('Name', 'Week 2');
    layOutSheet();
    await pressButton('Close');
    await pressButton('Discard');
    await waitForSheetsToClose(app);

    await pressSystemBackButton();

    expect(app.store.feedback.dialogs).toHaveLength(0);
  });
});

describe('a sheet', () => {
  // The gesture activates after 5 points, sooner than a native scroll view, and cancels it.
  it('has no pan gesture that would keep its content from scrolling', async () => {
    await openSheetAboveNote();

    const {gesture} = screen
      .UNSAFE_getByType(ActionSheet)
      .findByType(GestureDetector).props;

    expect(gesture.config.enabled).toBe(false);
  });

  it('makes room for a keyboard that is already visible', () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    jest.spyOn(Keyboard, 'metrics').mockReturnValue({height: 300});

    const {result} = renderHook(() => useKeyboard(true));

    expect(result.current.keyboardHeight).toBe(300);
  });
});
