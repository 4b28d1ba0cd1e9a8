import {View} from 'react-native';

// Tests send pointers with fireEvent(view, 'pointerInput', event).
export function FakePointerInput(props) {
  return <View testID="pointer-input" {...props} />;
}
