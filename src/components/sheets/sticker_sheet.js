import {useTranslation} from 'react-i18next';
import {STICKERS} from '../../rendering/stickers';
import {Tile, TileGrid} from '../controls/tile_grid';
import {StickerImage} from '../elements/sticker_image';
import {Sheet, useCloseSheet} from './sheet';

// Closes with a sticker id.
export function StickerSheet() {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={t('insertTools.sticker')}>
      <TileGrid columnCount={4} wideColumnCount={5}>
        {Object.keys(STICKERS).map(stickerId => (
          <Tile
            key={stickerId}
            label={t(`stickers.${stickerId}`)}
            isLabelVisible={false}
            onPress={() => closeSheet(stickerId)}>
            <StickerImage stickerId={stickerId} size={60} />
          </Tile>
        ))}
      </TileGrid>
    </Sheet>
  );
}
