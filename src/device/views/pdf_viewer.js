import Pdf from 'react-native-pdf';

export function PdfViewer({uri, style, onError}) {
  return (
    <Pdf source={{uri}} trustAllCerts={false} style={style} onError={onError} />
  );
}
