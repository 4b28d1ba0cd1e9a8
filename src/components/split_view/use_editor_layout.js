import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {computeEditorLayout} from '../../utils/editor_layout';
import {useStore} from '../hooks/store_context';
import {useLayoutSize} from '../hooks/use_layout_size';

const IS_IOS = Platform.OS === 'ios';

// How much of the safe area the keyboard covers. Android's height already excludes the bottom inset.
function useKeyboardOverlap() {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(
        IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow',
        event => setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(
        IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide',
        () => setHeight(0),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return IS_IOS ? Math.max(height - insets.bottom, 0) : height;
}

// For an observer component that fills the safe area. Returns [layout, onLayout].
export function useEditorLayout() {
  const {elements, playback, split_view: splitView} = useStore();
  const [size, handleLayout] = useLayoutSize();
  const overlap = useKeyboardOverlap();
  // A sheet's keyboard leaves the editor behind the sheet as it is.
  const keyboardOverlap = elements.is_editing ? overlap : 0;
  const layout = computeEditorLayout({
    size,
    keyboardOverlap,
    hasVideo: Boolean(playback.video_id),
    getPreferredSize: splitView.getPreferredSize,
  });
  return [{...layout, keyboardOverlap}, handleLayout];
}
