import fc from 'fast-check';
import {
  computeEditorLayout,
  computePaneLayout,
} from '../../src/utils/editor_layout';

function computeLayout(
  width,
  height,
  {keyboardOverlap = 0, preferredSize} = {},
) {
  return computeEditorLayout({
    size: {width, height},
    keyboardOverlap,
    hasVideo: true,
    getPreferredSize: () => preferredSize,
  });
}

describe('computeEditorLayout', () => {
  it.each([
    [390, 844, 'top', 'bottom', false],
    [844, 390, 'side', 'header', false],
    [820, 1180, 'top', 'top', true],
    [1180, 820, 'side', 'top', true],
  ])(
    'at %i × %i puts the player at the %s and the toolbar at the %s',
    (width, height, playerLayout, toolbarPlacement, hasInsertTools) => {
      expect(computeLayout(width, height)).toMatchObject({
        toolbarPlacement,
        hasInsertTools,
        split: {playerLayout, hasRoomForPlayer: true},
      });
    },
  );

  it('never makes the player smaller than 200 points', () => {
    const length = fc.integer({min: 300, max: 1600});
    fc.assert(
      fc.property(
        length,
        length,
        fc.integer(),
        (width, height, preferredSize) => {
          const {split} = computeLayout(width, height, {preferredSize});
          expect(split.playerSize).toBeGreaterThanOrEqual(200);
        },
      ),
      {seed: 1},
    );
  });

  it('leaves room for the page beside the largest player', () => {
    const {split} = computeLayout(1180, 820, {preferredSize: 5000});

    expect(split.playerSize).toBe(820);
  });

  it("hides the header to keep the player above a phone's keyboard", () => {
    expect(computeLayout(390, 763, {keyboardOverlap: 302})).toMatchObject({
      hasHeader: false,
      split: {playerSize: 200, hasRoomForPlayer: true},
    });
  });

  it.each([
    [375, 647, 260],
    [750, 369, 190],
  ])(
    'has no room for the player at %i × %i with a keyboard',
    (width, height, keyboardOverlap) => {
      const {split} = computeLayout(width, height, {keyboardOverlap});

      expect(split.hasRoomForPlayer).toBe(false);
    },
  );

  it('keeps the player on top when the keyboard opens on an upright tablet', () => {
    const {split} = computeLayout(820, 1136, {keyboardOverlap: 400});

    expect(split.playerLayout).toBe('top');
  });
});

describe('computePaneLayout', () => {
  it.each([
    [390, 844, {videoHeight: 219, isStacked: false, hasList: false}],
    [844, 390, {videoHeight: 200, isStacked: true, hasList: false}],
    [1180, 820, {videoHeight: 266, isStacked: true, hasList: true}],
  ])('at %i × %i gives %o', (width, height, expectedLayout) => {
    const {split} = computeLayout(width, height);

    expect(computePaneLayout(split, false)).toMatchObject(expectedLayout);
  });
});
