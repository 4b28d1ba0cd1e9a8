import {act, fireEvent, screen} from '@testing-library/react-native';
import {FADED_OPACITY} from '../../src/rendering/page_content';
import {openLectureScreen} from '../../test/lecture_screen';
import {createChip, VIDEO_ID} from '../../test/playback';
import {getPlayerState, setPlayerTime} from '../../test/player';
import {pressPointer, tapPage} from '../../test/pointer_input';
import {
  PHONE_SIZE,
  pressButton,
  pressControl,
  typeText,
  waitForSheetsToClose,
} from '../../test/screens';

const CHIP_CENTER = [340, 316];

function openNoteWithChip(options) {
  return openLectureScreen({items: [createChip({seconds: 125})], ...options});
}

async function openChipSheet() {
  const app = await openNoteWithChip();
  fireEvent(screen.getByLabelText('Play from 2:05'), 'accessibilityAction', {
    nativeEvent: {actionName: 'edit'},
  });
  await screen.findByText('Edit timestamp');
  return app;
}

describe('tapping a chip', () => {
  it('starts a video that was paused inside the player', async () => {
    await openNoteWithChip();
    await pressButton('Play');
    await pressButton('Video');
    expect(getPlayerState().isPlaying).toBe(false);

    await tapPage(CHIP_CENTER);

    expect(getPlayerState()).toMatchObject({seconds: 125, isPlaying: true});
  });

  it('leaves no ink', async () => {
    const {editor} = await openNoteWithChip();

    await tapPage(CHIP_CENTER);

    expect(editor.current_page.strokes).toEqual([]);
  });

  it('has a 44-point target on a phone', async () => {
    await openNoteWithChip({windowSize: PHONE_SIZE});

    expect(screen.getByLabelText('Play from 2:05')).toHaveStyle({
      width: 44,
      height: 44,
    });
  });
});

describe('the chip sheet', () => {
  it('opens from a long press', async () => {
    await openNoteWithChip();
    const pointer = pressPointer(CHIP_CENTER);
    await screen.findByLabelText('Edit');
    pointer.liftPointer();

    await pressButton('Edit');

    expect(await screen.findByLabelText('Time')).toHaveDisplayValue('2:05');
  });

  it('saves a label, a tag and a corrected time', async () => {
    const app = await openChipSheet();
    await typeText('Label', 'Gram-Schmidt');
    await pressControl('radio', 'Exam');
    await typeText('Time', '1.58');

    await pressButton('Save');
    await waitForSheetsToClose(app);

    expect(
      screen.getByLabelText('Play from 1:58, Gram-Schmidt, Exam'),
    ).toBeOnTheScreen();
  });

  it('saves the label before "Ask in classroom" asks to sign in', async () => {
    const app = await openChipSheet();
    await typeText('Label', 'Why?');

    await pressButton('Ask in classroom');
    await waitForSheetsToClose(app);

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    expect(app.editor.current_page.items[0].payload.label).toBe('Why?');
  });

  it('closes when its note closes', async () => {
    const app = await openChipSheet();
    await screen.findByLabelText('Label');

    await act(async () => app.store.workspace.closeNote());
    await waitForSheetsToClose(app);

    expect(screen.queryByLabelText('Label')).toBeNull();
  });

  it('corrects the time in steps of five seconds', async () => {
    await openChipSheet();

    await pressButton('5 seconds earlier');

    expect(screen.getByLabelText('Time')).toHaveDisplayValue('2:00');
  });

  it.each([
    ['soon', 'Enter a time such as 2:05 or 1:01:09.'],
    ['1:00:00', 'Enter a time up to 50:00.'],
  ])(
    'explains why "%s" is refused and leaves the chip unchanged',
    async (timeText, expectedMessage) => {
      const {editor} = await openChipSheet();
      await typeText('Time', timeText);

      await pressButton('Save');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(editor.can_undo).toBe(false);
    },
  );
});

describe('a chip that was corrected from 2:30 to 2:05, in review mode', () => {
  async function showChipAtTime(seconds) {
    const chip = {
      ...createChip({seconds: 125}),
      video_id: VIDEO_ID,
      video_time_ms: 150000,
    };
    await openLectureScreen({items: [chip]});
    await pressButton('Review mode');
    await setPlayerTime(seconds);
    return screen.getByLabelText('Play from 2:05');
  }

  it('is faded at 2:04', async () => {
    expect(await showChipAtTime(124)).toHaveStyle({opacity: FADED_OPACITY});
  });

  it('is not faded at 2:05', async () => {
    expect(await showChipAtTime(125)).not.toHaveStyle({opacity: FADED_OPACITY});
  });
});
