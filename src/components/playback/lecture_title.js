import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {CONTROL_FONT_SCALE_LIMIT} from './time_text';

const LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: CONTROL_FONT_SCALE_LIMIT,
};

// title is null for a lecture whose metadata is not stored.
export function LectureTitle({caption, title}) {
  return (
    <View style={styles.lines}>
      <AppText variant="caption" color="secondaryText" {...LINE_PROPS}>
        {caption}
      </AppText>
      {title !== null && (
        <AppText variant="label" {...LINE_PROPS}>
          {title}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {flex: 1, paddingHorizontal: 8},
});
