import {Icon} from '../controls/icon';
import {Tile, TileGrid} from '../controls/tile_grid';
import {Sheet, useCloseSheet} from './sheet';

// Closes with the chosen option, which has at least {id, title, icon}.
export function TileSheet({payload: {title, options}}) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title}>
      <TileGrid columnCount={options.length > 4 ? 3 : 2} wideColumnCount={4}>
        {options.map(option => (
          <Tile
            key={option.id}
            label={option.title}
            onPress={() => closeSheet(option)}>
            <Icon name={option.icon} size={32} color="accent" />
          </Tile>
        ))}
      </TileGrid>
    </Sheet>
  );
}
