import {View} from 'react-native';

export function FakePdfViewer({uri, style}) {
  return <View testID="pdf-viewer" aria-label={uri} style={style} />;
}
