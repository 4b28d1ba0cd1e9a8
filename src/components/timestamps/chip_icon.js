import Svg, {Path} from 'react-native-svg';
import {CHIP_STYLE, getChipIconPath} from '../../rendering/element_layout';
import {useColors} from '../theme/theme';

const {iconSize: VIEW_BOX_SIZE} = CHIP_STYLE;

// The tag's symbol, or a play symbol if tag is null. color is the name of a theme colour.
export function ChipIcon({tag, size, color}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <Path d={getChipIconPath(tag)} fill={useColors()[color]} />
    </Svg>
  );
}
