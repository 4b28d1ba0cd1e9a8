import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Touchable} from '../controls/touchable';
import {CORNER_RADIUS, createThemedStyles, TOUCH_TARGET} from '../theme/theme';

const WIDTH_SAMPLE_STEP = 1.75;

// A radio button that shows children.
export function OptionButton({label, isSelected, onPress, children}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      {children}
    </Touchable>
  );
}

// colors is {name: hex}.
export function ColorOptions({colors, selectedColor, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return Object.entries(colors).map(([name, color]) => (
    <Touchable
      key={name}
      role="radio"
      aria-label={t(`inkColors.${name}`)}
      aria-checked={color === selectedColor}
      onPress={() => onSelect(color)}
      style={styles.option}>
      <View
        style={[styles.ring, color === selectedColor && styles.selectedRing]}>
        <View style={[styles.swatch, {backgroundColor: color}]} />
      </View>
    </Touchable>
  ));
}

export function WidthOptions({widths, selectedWidth, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return widths.map((width, index) => (
    <OptionButton
      key={width}
      label={t('toolbar.widthLevel', {level: index + 1})}
      isSelected={width === selectedWidth}
      onPress={() => onSelect(width)}>
      <View
        style={[styles.widthSample, {height: (index + 1) * WIDTH_SAMPLE_STEP}]}
      />
    </OptionButton>
  ));
}

const useStyles = createThemedStyles(colors => ({
  option: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: CORNER_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedOption: {backgroundColor: colors.accentSurface},
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: 16,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.accent},
  swatch: {
    width: 24,
    height: 24,
    borderRadius: 12,
    // Keeps black visible in the dark theme, and pale colours in the light one.
    borderWidth: 1,
    borderColor: `${colors.text}4D`,
  },
  widthSample: {width: 22, borderRadius: 5, backgroundColor: colors.text},
}));
