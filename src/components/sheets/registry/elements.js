import {BackgroundSheet} from '../background_sheet';
import {StickerSheet} from '../sticker_sheet';
import {TileSheet} from '../tile_sheet';
import {ToolStyleSheet} from '../tool_style_sheet';

export default {
  background: BackgroundSheet,
  sticker: StickerSheet,
  tiles: TileSheet,
  toolStyle: ToolStyleSheet,
};
