import {screen, waitFor} from '@testing-library/react-native';
import {createStroke} from '../../test/item_factories';
import {openLectureScreen, waitForTimeline} from '../../test/lecture_screen';
import {matchTitle} from '../../test/library';
import {createChip, createTimedStroke} from '../../test/playback';
import {BLACK, drawBitmap, getPixel} from '../../test/pixels';
import {getPlayerState, setPlayerTime} from '../../test/player';
import {
  dragSelection,
  drawRectangle,
  drawStroke,
  getViewport,
  tapPage,
} from '../../test/pointer_input';
import {pressButton} from '../../test/screens';

const WORD = [
  [100, 100],
  [150, 100],
  [200, 100],
];

async function writeWordAt(seconds) {
  const app = await openLectureScreen();
  await setPlayerTime(seconds);
  await drawStroke(WORD);
  await setPlayerTime(600);
  return app;
}

async function reviewAt(seconds, items) {
  const app = await openLectureScreen({items});
  await pressButton('Review mode');
  await setPlayerTime(seconds);
  await waitForPainting();
  return app;
}

function waitForPainting() {
  const {painter} = getViewport();
  return waitFor(() => expect(painter.frameRequestId).toBeNull());
}

function readPagePixel(x, y) {
  const picture = getViewport().painter.sharedFrame.pagesPicture.get();
  return getPixel(
    drawBitmap(canvas => canvas.drawPicture(picture)),
    x,
    y,
  );
}

describe('tapping a word', () => {
  it('plays from five seconds before it was written', async () => {
    await writeWordAt(125);
    await pressButton('Review mode');

    await tapPage([150, 100]);

    expect(getPlayerState()).toMatchObject({seconds: 120, isPlaying: true});
  });

  it('plays from the same time after the word was moved and the note reopened', async () => {
    const app = await writeWordAt(125);
    await pressButton('Lasso');
    await drawRectangle({x: 60, y: 60, w: 200, h: 80});
    await dragSelection('move', {dx: 200, dy: 300});
    await pressButton('Back');
    await pressButton(matchTitle('Week 1'));
    await waitForTimeline(app);
    await pressButton('Review mode');

    await tapPage([350, 400]);

    expect(getPlayerState()).toMatchObject({seconds: 120, isPlaying: true});
  });

  it('does nothing if it was written with no video', async () => {
    await reviewAt(600, [createStroke(WORD)]);

    await tapPage([150, 100]);

    expect(getPlayerState()).toMatchObject({seconds: 600, isPlaying: false});
  });
});

it('draws nothing in review mode', async () => {
  const {editor} = await reviewAt(180, []);

  await drawStroke(WORD);

  expect(editor.current_page.items).toEqual([]);
});

describe('at 3:00', () => {
  it('shows ink from 2:05 at full strength and fades ink from 4:00', async () => {
    await reviewAt(180, [
      createTimedStroke(125, 110),
      createTimedStroke(240, 210),
    ]);

    expect(readPagePixel(150, 110)).toEqual(BLACK);
    expect(readPagePixel(150, 210)).toEqual([204, 204, 204]);
  });

  it('does not fade ink written with no video', async () => {
    await reviewAt(180, [createStroke(WORD, {width: 10})]);

    expect(readPagePixel(150, 100)).toEqual(BLACK);
  });
});

describe('playback ticks', () => {
  const items = [
    createTimedStroke(125),
    createTimedStroke(240, 200),
    createChip({seconds: 125}),
  ];

  async function playTwoSeconds() {
    for (let seconds = 180.25; seconds <= 182; seconds += 0.25) {
      await setPlayerTime(seconds);
    }
    await waitForPainting();
  }

  // React gives an element a new props object whenever its parent renders.
  function listEditorProps() {
    return [
      screen.getByTestId('note-workspace'),
      screen.getByTestId('page-viewport'),
      screen.getByLabelText('Play from 2:05'),
      screen.getByLabelText('2:05'),
      screen.getByLabelText('Lasso'),
    ].map(element => element.props);
  }

  it('do not re-render the editor', async () => {
    await reviewAt(180, items);
    const propsBefore = listEditorProps();

    await playTwoSeconds();

    listEditorProps().forEach((props, index) =>
      expect(props === propsBefore[index]).toBe(true),
    );
  });

  it('do not redraw an unchanged page', async () => {
    await reviewAt(180, items);
    const recordPages = jest.spyOn(getViewport().painter, 'recordPages');

    await playTwoSeconds();

    expect(recordPages).not.toHaveBeenCalled();
  });
});
