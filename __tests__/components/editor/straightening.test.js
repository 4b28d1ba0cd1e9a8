import {act} from '@testing-library/react-native';
import {HOLD_DURATION_MS} from '../../../src/ink/shapes/stroke_straightener';
import {pressPointer} from '../../../test/pointer_input';
import {pressButton} from '../../../test/screens';
import {listCoordinates} from '../../../test/stroke_geometry';
import {
  advanceTimers,
  hasInkAt,
  installFakeTimers,
  renderViewport,
} from '../../../test/viewport';

const BOWED_LINE = [
  [100, 100],
  [300, 112],
  [500, 106],
];
const LEVEL_LINE = [
  [100, 100],
  [500, 100],
];
const UNEVEN_BOX = [
  [100, 100],
  [300, 104],
  [303, 200],
  [98, 203],
  [101, 108],
];

beforeEach(installFakeTimers);

// Leaves the pen down.
function beginStroke([firstPoint, ...otherPoints]) {
  const pen = pressPointer(firstPoint);
  pen.movePointer(...otherPoints);
  return pen;
}

function drawAndHold(points) {
  const pen = beginStroke(points);
  pen.holdPointer(HOLD_DURATION_MS);
  return pen;
}

function listPositions(editor) {
  const [stroke] = editor.current_page.strokes;
  return listCoordinates(stroke.points).map(([x, y]) => [x, y]);
}

describe('holding the pen at the end of a stroke', () => {
  it('shows the straight line before the pen lifts', async () => {
    await renderViewport();

    drawAndHold(BOWED_LINE);

    expect([hasInkAt(300, 100), hasInkAt(300, 112)]).toEqual([true, false]);
  });

  it.each(['pen', 'highlighter'])(
    'stores a level line of the %s',
    async tool => {
      const {editor, store} = await renderViewport();
      act(() => store.tools.selectTool(tool));

      drawAndHold(BOWED_LINE).liftPointer();

      expect(listPositions(editor)).toEqual(LEVEL_LINE);
    },
  );

  it('gives a line that the pen can extend', async () => {
    const {editor} = await renderViewport();
    const pen = drawAndHold(BOWED_LINE);

    pen.movePointer([600, 110]);
    pen.liftPointer();

    expect(listPositions(editor)).toEqual([
      [100, 100],
      [600, 100],
    ]);
  });

  it('tolerates a pen that slips as it lifts', async () => {
    const {editor} = await renderViewport();
    const pen = drawAndHold(BOWED_LINE);

    pen.movePointer([500, 114]);
    pen.liftPointer();

    expect(listPositions(editor)).toEqual(LEVEL_LINE);
  });

  it('tolerates a trembling hand', async () => {
    const {editor} = await renderViewport();
    const pen = beginStroke(BOWED_LINE);

    pen.holdPointer(HOLD_DURATION_MS / 2);
    pen.movePointer([502, 108], [499, 105]);
    pen.holdPointer(HOLD_DURATION_MS / 2);
    pen.liftPointer();

    expect(listPositions(editor)).toHaveLength(2);
  });

  it('stores an upright rectangle for an uneven box', async () => {
    const {editor} = await renderViewport();

    drawAndHold(UNEVEN_BOX).liftPointer();

    const [[left, top], , [right, bottom]] = listPositions(editor);
    expect(listPositions(editor)).toEqual([
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
      [left, top],
    ]);
  });

  it('gives the stroke back as it was drawn at the first undo', async () => {
    const {editor} = await renderViewport();
    drawAndHold(UNEVEN_BOX).liftPointer();

    act(() => editor.undoEdit());

    expect(listPositions(editor)).toEqual(UNEVEN_BOX);
  });

  it('leaves no ink after the second undo', async () => {
    const {editor, repositories, pageId} = await renderViewport();
    drawAndHold(UNEVEN_BOX).liftPointer();

    act(() => editor.undoEdit());
    act(() => editor.undoEdit());

    expect(repositories.items.listItems(pageId)).toEqual([]);
  });

  it('changes nothing when the setting is off', async () => {
    const {editor, store} = await renderViewport();
    act(() => store.settings.updateSettings({hold_to_straighten: false}));

    drawAndHold(BOWED_LINE).liftPointer();

    expect(listPositions(editor)).toEqual(BOWED_LINE);
  });
});

describe('a stroke stays as it was drawn', () => {
  it('after a pause that is shorter than a hold', async () => {
    const {editor} = await renderViewport();
    const pen = beginStroke(BOWED_LINE);

    pen.holdPointer(HOLD_DURATION_MS - 1);
    pen.liftPointer();

    expect(listPositions(editor)).toEqual(BOWED_LINE);
  });

  it.each([
    ['a line turns a corner', BOWED_LINE, [[500, 300]]],
    [
      'a line gets an arrowhead',
      BOWED_LINE,
      [
        [490, 98],
        [500, 106],
        [490, 114],
      ],
    ],
    ['a box continues', UNEVEN_BOX, [[200, 160]]],
  ])('when %s after a hold', async (_, points, laterPoints) => {
    const {editor} = await renderViewport();
    const pen = drawAndHold(points);

    pen.movePointer(...laterPoints);
    pen.liftPointer();

    expect(listPositions(editor)).toEqual([...points, ...laterPoints]);
  });

  it('when the note closes during the hold', async () => {
    const {repositories, pageId} = await renderViewport();
    const pen = beginStroke(BOWED_LINE);

    await pressButton('Back');
    pen.holdPointer(HOLD_DURATION_MS);

    const [stroke] = repositories.items.listItems(pageId);
    expect(listCoordinates(stroke.points)).toHaveLength(BOWED_LINE.length);
  });

  it('when its samples are only delivered late', async () => {
    const {editor} = await renderViewport();
    const pen = beginStroke(BOWED_LINE);

    advanceTimers(HOLD_DURATION_MS);
    pen.liftPointer();

    expect(listPositions(editor)).toEqual(BOWED_LINE);
  });
});
