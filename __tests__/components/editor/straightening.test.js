import {act} from '@testing-library/react-native';
import {HOLD_DURATION_MS} from '../../../src/ink/shapes/stroke_straightener';
import {pressPointer} from '../../../test/pointer_input';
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

      expect(listPositions(editor)).toEqual([
        [100, 100],
        [500, 100],
      ]);
    },
  );

  it.each([
    ['follows the pen', [300, 400], [300, 400]],
    ['snaps to the vertical', [110, 400], [100, 400]],
  ])('gives a line whose end %s', async (_, point, expectedEnd) => {
    const {editor} = await renderViewport();
    const pen = drawAndHold(BOWED_LINE);

    pen.movePointer(point);
    pen.liftPointer();

    expect(listPositions(editor)).toEqual([[100, 100], expectedEnd]);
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

  it('returns a closed shape to the stroke when the pen moves on', async () => {
    const {editor} = await renderViewport();
    const pen = drawAndHold(UNEVEN_BOX);

    pen.movePointer([200, 160]);
    pen.liftPointer();

    expect(listPositions(editor)).toEqual([...UNEVEN_BOX, [200, 160]]);
  });

  it('is one undo entry', async () => {
    const {editor} = await renderViewport();
    drawAndHold(UNEVEN_BOX).liftPointer();

    act(() => editor.undoEdit());

    expect(editor.current_page.items).toEqual([]);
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

  it('when its samples are only delivered late', async () => {
    const {editor} = await renderViewport();
    const pen = beginStroke(BOWED_LINE);

    advanceTimers(HOLD_DURATION_MS);
    pen.liftPointer();

    expect(listPositions(editor)).toEqual(BOWED_LINE);
  });
});
