import {Children} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {CORNER_RADIUS, createThemedStyles} from '../theme/theme';
import {AppText} from './app_text';
import {Touchable} from './touchable';

const MIN_WIDE_WINDOW_WIDTH = 520;

// A sheet's grid of Tiles. Larger text reduces the column count, so that labels still fit.
export function TileGrid({
  columnCount,
  wideColumnCount = columnCount,
  children,
}) {
  const styles = useStyles();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const maxCount =
    windowWidth >= MIN_WIDE_WINDOW_WIDTH ? wideColumnCount : columnCount;
  const count = Math.ceil(maxCount / Math.max(fontScale, 1));
  const width = `${Math.floor(1000 / count) / 10}%`;
  return (
    <View style={styles.grid}>
      {Children.map(children, tile => (
        <View style={[styles.cell, {width}]}>{tile}</View>
      ))}
    </View>
  );
}

// children is the tile's picture. Giving isSelected makes it a radio button.
export function Tile({
  label,
  isLabelVisible = true,
  isSelected,
  onPress,
  children,
}) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}>
      {children}
      {isLabelVisible && (
        <AppText
          variant="label"
          color={isSelected ? 'accent' : 'text'}
          style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {margin: -4, flexDirection: 'row', flexWrap: 'wrap'},
  cell: {padding: 4},
  tile: {
    flexGrow: 1,
    paddingVertical: 10,
    alignItems: 'center',
    gap: 6,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  label: {maxWidth: '100%', paddingHorizontal: 2, textAlign: 'center'},
}));
