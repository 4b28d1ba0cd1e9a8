import {Text} from 'react-native';
import {CHIP_STYLE, getChipText} from '../../rendering/element_layout';
import {LeftToRight} from '../playback/left_to_right';
import {createThemedStyles} from '../theme/theme';
import {ChipIcon} from './chip_icon';

// A chip as thumbnails and the PDF draw it. Without a width, it fits its text.
export function ChipPill({payload, height, width}) {
  const styles = useStyles();
  const scale = height / CHIP_STYLE.height;
  // In a fixed width the text may use half of the padding: another device's font can be wider.
  const padding = CHIP_STYLE.padding * scale * (width ? 0.5 : 1);
  const pillStyle = {
    width,
    height,
    borderRadius: height / 2,
    paddingHorizontal: padding,
    gap: CHIP_STYLE.iconGap * scale,
  };
  return (
    <LeftToRight style={[styles.pill, pillStyle]}>
      <ChipIcon
        tag={payload.tag}
        size={CHIP_STYLE.iconSize * scale}
        color="onTimestamp"
      />
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.text, {fontSize: CHIP_STYLE.fontSize * scale}]}>
        {getChipText(payload)}
      </Text>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.timestamp,
  },
  text: {
    flexShrink: 1,
    fontWeight: '500',
    writingDirection: 'ltr',
    color: colors.onTimestamp,
  },
}));
