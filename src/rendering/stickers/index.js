import {MARK_STICKERS} from './marks';
import {OBJECT_STICKERS} from './objects';

// Each sticker is a list of layers {path, fill?, stroke?, strokeWidth?} in a 100 × 100 box.
// Notes store these ids, so an id is never renamed.
export const STICKERS = {...MARK_STICKERS, ...OBJECT_STICKERS};
