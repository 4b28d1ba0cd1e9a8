import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {CROP_ASPECT_RATIO} from '../../utils/chip_crop';
import {formatTimestamp} from '../../utils/timestamps';
import {AppText} from '../controls/app_text';
import {MenuItemTouchable} from '../controls/menus';
import {Touchable} from '../controls/touchable';
import {PageImage} from '../pages/page_image';
import {CORNER_RADIUS, createThemedStyles} from '../theme/theme';
import {describeChip} from '../timestamps/chip_labels';
import {ChipPill} from '../timestamps/chip_pill';

// Narrower rows scale the crop down, so every list and layout shares its file.
const MAX_CROP_WIDTH = 320;
const MIN_LABEL_WIDTH = 110;
const PILL_HEIGHT = 26;
const TIME_COLUMN_WIDTH = 84;
const MAX_PILL_SCALE = 1.5;

// A chip's time and label, with a crop of the handwriting next to it. With actions, the row has a
// long-press menu.
export function TimestampCell({chip, isCurrent, ...touchableProps}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const pillScale = Math.min(fontScale, MAX_PILL_SCALE);
  const {seconds, tag, label} = chip.payload;
  const Container = touchableProps.actions ? MenuItemTouchable : Touchable;
  return (
    <Container
      aria-label={describeChip(formatTimestamp(seconds), chip.payload, t)}
      aria-selected={isCurrent}
      style={[styles.row, isCurrent && styles.currentRow]}
      {...touchableProps}>
      <View
        style={[styles.timeColumn, {minWidth: TIME_COLUMN_WIDTH * pillScale}]}>
        <ChipPill payload={{seconds, tag}} height={PILL_HEIGHT * pillScale} />
      </View>
      <View style={styles.content}>
        <View style={styles.cropColumn}>
          <PageImage
            pageId={chip.page_id}
            revision={chip.revision}
            chipId={chip.id}
            width={MAX_CROP_WIDTH}
            style={styles.crop}
          />
        </View>
        {label !== '' && (
          <AppText
            variant="label"
            numberOfLines={2}
            style={[styles.label, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}>
            {label}
          </AppText>
        )}
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    marginHorizontal: 8,
    padding: 8,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
  },
  currentRow: {backgroundColor: colors.accentSurface},
  timeColumn: {paddingEnd: 8, alignItems: 'flex-start'},
  // The label is beside the crop where both fit, and above it otherwise.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 2,
  },
  cropColumn: {width: '100%', maxWidth: MAX_CROP_WIDTH},
  label: {flexGrow: 1, flexShrink: 1},
  crop: {
    width: '100%',
    height: 'auto',
    aspectRatio: CROP_ASPECT_RATIO,
    borderRadius: 8,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
