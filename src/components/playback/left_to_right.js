import {View} from 'react-native';

const LEFT_TO_RIGHT_STYLE = {direction: 'ltr'};

// Time runs from left to right in every language, so playback controls are never mirrored.
export function LeftToRight({style, ...viewProps}) {
  return <View style={[LEFT_TO_RIGHT_STYLE, style]} {...viewProps} />;
}
