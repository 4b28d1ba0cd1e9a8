import {StyleSheet, View} from 'react-native';
import {removeInvisibleCharacters} from '@scrawlback/common/invisible_characters.js';
import {AppText} from '../controls/app_text';
import {COVER_COLORS} from '../theme/palette';

const COLORS = Object.values(COVER_COLORS);

// A UUID has the same colour on every device.
export function getUuidColor(uuid) {
  return COLORS[parseInt(uuid.slice(-2), 16) % COLORS.length];
}

function getInitials(name) {
  return removeInvisibleCharacters(name)
    .trim()
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({uid, name, size = 36}) {
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: getUuidColor(uid),
  };
  const textStyle = {fontSize: size * 0.39, lineHeight: size * 0.6};
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <AppText
        variant="label"
        color="onCover"
        allowFontScaling={false}
        style={textStyle}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
