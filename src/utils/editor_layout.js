// All lengths are points.
export const HEADER_HEIGHT = 48;
export const TOOLBAR_HEIGHT = 52;
export const CONTROL_ROW_HEIGHT = 52;
export const DIVIDER_THICKNESS = 16;

// YouTube requires 200 × 200. Beside the page, the playback controls need more width than that.
export const MIN_PLAYER_SIZE = 200;
const MIN_SIDE_PLAYER_WIDTH = 280;
const DEFAULT_SIDE_FRACTION = 0.4;
const DEFAULT_TOP_PLAYER_HEIGHT = 340;
const VIDEO_ASPECT_RATIO = 16 / 9;
const MIN_TIMESTAMP_LIST_HEIGHT = 240;

const MIN_PAGE_WIDTH = 344;
const MIN_PAGE_HEIGHT = 110;
const PREFERRED_PAGE_HEIGHT = 240;

const MIN_WIDE_WIDTH =
  MIN_SIDE_PLAYER_WIDTH + DIVIDER_THICKNESS + MIN_PAGE_WIDTH;
const MIN_INSERT_TOOLS_WIDTH = 720;
const MIN_REVIEW_LABEL_WIDTH = 800;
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
    hasRoomForPlayer: bodyHeight >= MIN_PLAYER_SIZE,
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
    minSize: MIN_PLAYER_SIZE,
    maxSize: Math.max(maxSize, MIN_PLAYER_SIZE),
    hasRoomForPlayer: sharedHeight >= MIN_PLAYER_SIZE + MIN_PAGE_HEIGHT,
  };
}

// size is the safe area of the window, and keyboardOverlap the height of it that the keyboard covers.
// getPreferredSize(playerLayout) returns the player size that the user chose, if any.
export function computeEditorLayout({
  size,
  keyboardOverlap,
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
          bodyHeight - CONTROL_ROW_HEIGHT - DIVIDER_THICKNESS - TOOLBAR_HEIGHT,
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
    hasReviewLabel:
      toolbarPlacement === 'top' && size.width >= MIN_REVIEW_LABEL_WIDTH,
    split: {...limits, playerSize, width: size.width, height: bodyHeight},
  };
}

// The size of the player pane and of the video in it. split is that of computeEditorLayout.
// isStacked means that the controls take two rows, and hasList that the timestamps fit below them.
export function computePaneLayout(split, isCollapsed) {
  const playerSize = isCollapsed ? 0 : split.playerSize;
  if (split.playerLayout === 'top') {
    return {
      width: split.width,
      height: playerSize + CONTROL_ROW_HEIGHT,
      videoHeight: playerSize,
      isStacked: false,
      hasList: false,
    };
  }
  const availableHeight = split.height - 2 * CONTROL_ROW_HEIGHT;
  const videoHeight = Math.max(
    MIN_PLAYER_SIZE,
    Math.min(Math.round(playerSize / VIDEO_ASPECT_RATIO), availableHeight),
  );
  const freeHeight = availableHeight - videoHeight;
  return {
    width: playerSize,
    height: split.height,
    videoHeight,
    isStacked: freeHeight >= 0,
    hasList: !isCollapsed && freeHeight >= MIN_TIMESTAMP_LIST_HEIGHT,
  };
}
