import {isLineShape} from '../../ink/selection_geometry';
import {createEmptyCells} from '../../utils/table_cells';
import {TOOL_COLORS, TOOL_WIDTHS} from '../ToolStore';

// A draft is the {kind, w, h, payload} of a new element, in page points.

// `inkColors.<name>` is a name's translation.
export const STICKY_COLORS = {
  yellow: '#FFF1A8',
  green: '#D3F5C4',
  pink: '#FFD6E5',
  blue: '#CDEAFF',
  orange: '#FFDDB5',
  purple: '#E4D9FF',
};

const LINE_BOX_HEIGHT = 24;
const SHAPE_ASPECT_RATIO = 1.5;
const DEFAULT_IMAGE_EDGE = 420;
const CONTINUATION_TOP = 64;

export const DEFAULT_DRAFTS = {
  text: {
    kind: 'text',
    w: 480,
    h: 0,
    payload: {text: '', color: TOOL_COLORS.pen.black, fontSize: 24},
  },
  sticky: {
    kind: 'sticky',
    w: 220,
    h: 200,
    payload: {text: '', color: STICKY_COLORS.yellow, fontSize: 20},
  },
  table: {
    kind: 'table',
    w: 570,
    h: 0,
    payload: {rows: 3, cols: 3, cells: createEmptyCells(3, 3), fontSize: 20},
  },
};

// An empty text box like the given one, at the top of a page.
export function createContinuationDraft({kind, x, w, payload}) {
  return {
    kind,
    x,
    y: CONTINUATION_TOP,
    w,
    h: 0,
    payload: {...payload, text: ''},
  };
}

export function createShapeDraft(type, color, w = 210) {
  return {
    kind: 'shape',
    w,
    h: isLineShape(type) ? LINE_BOX_HEIGHT : w / SHAPE_ASPECT_RATIO,
    payload: {type, color, strokeWidth: TOOL_WIDTHS.pen[2]},
  };
}

export function createStickerDraft(stickerId) {
  return {kind: 'sticker', w: 104, h: 104, payload: {stickerId}};
}

export function createImageDraft(
  {fileName, width, height},
  longEdge = DEFAULT_IMAGE_EDGE,
) {
  const scale = longEdge / Math.max(width, height);
  return {
    kind: 'image',
    w: width * scale,
    h: height * scale,
    payload: {fileName},
  };
}
