import {act, fireEvent, screen} from '@testing-library/react-native';
import {expectAccessibleScreen} from '../../test/accessibility';
import {openLectureScreen} from '../../test/lecture_screen';
import {createChip} from '../../test/playback';
import {setPlayerLoadResult} from '../../test/player';
import {PHONE_SIZE, pressButton} from '../../test/screens';

function openNoteWithChip(options) {
  return openLectureScreen({items: [createChip({seconds: 125})], ...options});
}

describe('the editor has accessible controls', () => {
  it('on a tablet', async () => {
    await openNoteWithChip();

    await expectAccessibleScreen('Play from 2:05');
  });

  it('on a phone', async () => {
    await openNoteWithChip({windowSize: PHONE_SIZE});

    await expectAccessibleScreen('Insert');
  });

  it('when the video fails to load', async () => {
    setPlayerLoadResult('load_failed');
    await openNoteWithChip();

    await expectAccessibleScreen('Retry');
  });

  it.each([
    ['Pen', 'Thickness 5'],
    ['Text box', 'Type here'],
    ['Table', 'Row 2, column 3'],
    ['Shape', 'Ellipse'],
    ['Sticky note', 'Type here'],
    ['Sticker', 'Star'],
    ['Background', 'Dot grid'],
    ['Pages', 'Actions for page 1'],
  ])('after "%s" on a tablet', async (buttonName, expectedLabel) => {
    await openNoteWithChip();

    await pressButton(buttonName);

    await expectAccessibleScreen(expectedLabel);
  });

  it.each([
    ['Insert', 'Sticker'],
    ['Timestamps', /^2:05/],
  ])('in the "%s" sheet on a phone', async (buttonName, expectedLabel) => {
    await openNoteWithChip({windowSize: PHONE_SIZE});

    await pressButton(buttonName);

    await expectAccessibleScreen(expectedLabel);
  });

  it('in review mode', async () => {
    await openNoteWithChip();

    await pressButton('Review mode');
    await screen.findByText(/^Tap anything you wrote/);

    await expectAccessibleScreen('Review mode');
  });

  it('around a selection', async () => {
    await openNoteWithChip();

    await pressButton('Shape');
    await pressButton('Ellipse');

    await expectAccessibleScreen('Duplicate');
  });

  it("in a chip's sheet", async () => {
    await openNoteWithChip();

    await act(async () =>
      fireEvent(
        screen.getByLabelText('Play from 2:05'),
        'accessibilityAction',
        {nativeEvent: {actionName: 'edit'}},
      ),
    );

    await expectAccessibleScreen('5 seconds earlier');
  });
});
