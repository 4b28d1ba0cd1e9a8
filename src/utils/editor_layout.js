// All lengths are points.
export const HEADER_HEIGHT = 48;
export const TOOLBAR_HEIGHT = 52;
export const DIVIDER_THICKNESS = 16;

// YouTube requires 200 × 200. Beside the page, the playback controls need more width than that.
const MIN_PLAYER_HEIGHT = 200;
const MIN_SIDE_PLAYER_WIDTH = 280;
const DEFAULT_SIDE_FRACTION = 0.4;
const DEFAULT_TOP_PLAYER_HEIGHT = 340;
const VIDEO_ASPECT_RATIO = 16 / 9;

const MIN_PAGE_WIDTH = 344;
const MIN_PAGE_HEIGHT = 110;
const PREFERRED_PAGE_HEIGHT = 240;

const MIN_WIDE_WIDTH =
  MIN_SIDE_PLAYER_WIDTH + DIVIDER_THICKNESS + MIN_PAGE_WIDTH;
const MIN_INSERT_TOOLS_WIDTH = 720;
const MIN_TALL_HEIGHT = 500;

function getToolbarPlacement({width, height}) {
  if (width < MIN_WIDE_WIDTH) {
    return 'bottom';
  }
  return height < MIN_TALL_HEIGHT ? 'header' : 'top';
}

function getSideLimits(width, bodyHeight) {
  return {
    playerLayout: 'side',
    defaultSize: width * DEFAULT_SIDE_FRACTION,
    minSize: MIN_SIDE_PLAYER_WIDTH,
    maxSize: Math.floor(width - DIVIDER_THICKNESS - MIN_PAGE_WIDTH),
    hasRoomForPlayer: bodyHeight >= MIN_PLAYER_HEIGHT,
  };
}

// sharedHeight is what the player and the page have between them.
function getTopLimits(width, sharedHeight) {
  const maxSize = Math.floor(
    Math.min(width / VIDEO_ASPECT_RATIO, sharedHeight - PREFERRED_PAGE_HEIGHT),
  );
  return {
    playerLayout: 'top',
    defaultSize: DEFAULT_TOP_PLAYER_HEIGHT,
    minSize: MIN_PLAYER_HEIGHT,
    maxSize: Math.max(maxSize, MIN_PLAYER_HEIGHT),
    hasRoomForPlayer: sharedHeight >= MIN_PLAYER_HEIGHT + MIN_PAGE_HEIGHT,
  };
}

// size is the safe area of the window, and keyboardOverlap the height of it that the keyboard covers.
// getPreferredSize(playerLayout) returns the player size that the user chose, if any.
export function computeEditorLayout({
  size,
  keyboardOverlap,
  controlsHeight,
  hasVideo,
  getPreferredSize,
}) {
  const toolbarPlacement = getToolbarPlacement(size);
  // On a phone, the header makes room for typing while the lecture plays.
  const hasHeader = !(
    toolbarPlacement === 'bottom' &&
    keyboardOverlap > 0 &&
    hasVideo
  );
  const bodyHeight =
    size.height - keyboardOverlap - (hasHeader ? HEADER_HEIGHT : 0);
  const {defaultSize, ...limits} =
    size.width >= MIN_WIDE_WIDTH && size.width > size.height
      ? getSideLimits(size.width, bodyHeight)
      : getTopLimits(
          size.width,
          bodyHeight - controlsHeight - DIVIDER_THICKNESS - TOOLBAR_HEIGHT,
        );
  const preferredSize = getPreferredSize(limits.playerLayout) ?? defaultSize;
  const playerSize = Math.round(
    Math.min(Math.max(preferredSize, limits.minSize), limits.maxSize),
  );
  return {
    toolbarPlacement,
    hasHeader,
    hasInsertTools:
      toolbarPlacement === 'top' && size.width >= MIN_INSERT_TOOLS_WIDTH,
    split: {...limits, playerSize, width: size.width, height: bodyHeight},
  };
}
