import {memo} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {getBackground} from '../../rendering/backgrounds';
import {VectorPaths} from '../elements/vector_paths';
import {createThemedStyles} from '../theme/theme';

// A part of the page at full size. At the scale of a whole page the rules would be too thin to see.
const PREVIEW_VIEW_BOX = '58 83 75 90';

export const BackgroundPreview = memo(function BackgroundPreview({background}) {
  const styles = useStyles();
  const {paperColor, primitives} = getBackground(background);
  return (
    <View style={[styles.paper, {backgroundColor: paperColor}]}>
      <Svg width={75} height={90} viewBox={PREVIEW_VIEW_BOX}>
        <VectorPaths primitives={primitives} />
      </Svg>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  paper: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.divider,
  },
}));
