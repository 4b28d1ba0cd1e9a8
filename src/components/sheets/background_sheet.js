import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BACKGROUND_NAMES} from '../../rendering/backgrounds';
import {RowGroup} from '../cells/row_group';
import {SwitchCell} from '../cells/switch_cell';
import {Tile, TileGrid} from '../controls/tile_grid';
import {BackgroundPreview} from '../pages/background_preview';
import {Sheet, useCloseSheet} from './sheet';

// Closes with {background, allPages}.
export function BackgroundSheet({payload: {selectedBackground}}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const [allPages, setAllPages] = useState(false);
  return (
    <Sheet title={t('insertTools.background')}>
      <RowGroup>
        <SwitchCell
          icon="pages"
          title={t('pagePanel.applyToAllPages')}
          isOn={allPages}
          onChange={setAllPages}
        />
      </RowGroup>
      <TileGrid columnCount={3} wideColumnCount={5}>
        {BACKGROUND_NAMES.map(background => (
          <Tile
            key={background}
            label={t(`backgrounds.${background}`)}
            isSelected={background === selectedBackground}
            onPress={() => closeSheet({background, allPages})}>
            <BackgroundPreview background={background} />
          </Tile>
        ))}
      </TileGrid>
    </Sheet>
  );
}
