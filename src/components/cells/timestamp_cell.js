import {StyleSheet, View} from 'react-native';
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

// Crops are rendered at one width and stretched, so every list and layout shares their files.
const CROP_RENDER_WIDTH = 420;
const PILL_HEIGHT = 26;

// A chip's time and label, with a crop of the handwriting next to it. With actions, the row has a
// long-press menu.
export function TimestampCell({chip, isCurrent, ...touchableProps}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {seconds, tag, label} = chip.payload;
  const Container = touchableProps.actions ? MenuItemTouchable : Touchable;
  return (
    <Container
      aria-label={describeChip(formatTimestamp(seconds), chip.payload, t)}
      style={[styles.row, isCurrent && styles.currentRow]}
      {...touchableProps}>
      <View style={styles.timeColumn}>
        <ChipPill payload={{seconds, tag}} height={PILL_HEIGHT} />
      </View>
      <View style={styles.content}>
        {label !== '' && (
          <AppText variant="label" numberOfLines={2}>
            {label}
          </AppText>
        )}
        <PageImage
          pageId={chip.page_id}
          revision={chip.revision}
          chipId={chip.id}
          width={CROP_RENDER_WIDTH}
          style={styles.crop}
        />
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
  timeColumn: {minWidth: 84, paddingEnd: 8, alignItems: 'flex-start'},
  content: {flex: 1, gap: 2},
  crop: {
    width: '100%',
    height: 'auto',
    aspectRatio: CROP_ASPECT_RATIO,
    borderRadius: 8,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
