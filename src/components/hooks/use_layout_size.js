import {useCallback, useState} from 'react';
import {Dimensions} from 'react-native';

// Returns [{width, height}, onLayout]. The size is the window's until the first layout.
export function useLayoutSize() {
  const [size, setSize] = useState(() => Dimensions.get('window'));
  const handleLayout = useCallback(({nativeEvent: {layout}}) => {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }, []);
  return [size, handleLayout];
}
