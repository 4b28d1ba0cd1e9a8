import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../feedback/empty_state';
import {useServices} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';
import {ZoomableImage} from './zoomable_image';

// Shows the downloaded attachment at path.
export function AttachmentViewer({kind, path, label}) {
  const {t} = useTranslation();
  const {files, views} = useServices();
  const styles = useStyles();
  const [isUnreadable, setUnreadable] = useState(false);
  const uri = files.getUri(path);

  if (kind === 'image') {
    return (
      <View style={styles.imageArea}>
        <ZoomableImage uri={uri} label={label} />
      </View>
    );
  }
  return isUnreadable ? (
    <EmptyState icon="pdf" message={t('errors.pdf_unreadable')} />
  ) : (
    <views.PdfViewer
      uri={uri}
      onError={() => setUnreadable(true)}
      style={styles.pdfArea}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  imageArea: {flex: 1, backgroundColor: colors.media},
  pdfArea: {flex: 1, backgroundColor: colors.surface},
}));
