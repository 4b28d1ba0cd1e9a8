import {useEffect, useState} from 'react';
import {Image, PixelRatio, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../../ink/page_size';
import {CROP_ASPECT_RATIO} from '../../utils/chip_crop';
import {Icon} from '../controls/icon';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

// The image of the previous revision stays until the next one is ready.
function CachedImage({pageId, revision, chipId, width}) {
  const {page_images: pageImages} = useStore();
  const [{uri, hasFailed}, setResult] = useState({});
  const widthPx = PixelRatio.getPixelSizeForLayoutSize(width);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    pageImages
      .loadImageUri({pageId, chipId, widthPx, signal})
      .then(loadedUri => ({uri: loadedUri}))
      .catch(() => ({hasFailed: true}))
      .then(result => !signal.aborted && setResult(result));
    return () => controller.abort();
  }, [pageImages, pageId, revision, chipId, widthPx]);

  if (hasFailed) {
    return <Icon name="note" color="outline" />;
  }
  return uri ? (
    <Image
      testID="page-image"
      source={{uri}}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

// A thumbnail of the page, or with chipId the writing next to that chip. Its parent labels it.
export const PageImage = observer(function PageImage({
  pageId,
  revision,
  chipId,
  width,
  style,
}) {
  const {page_images: pageImages} = useStore();
  const styles = useStyles();
  const height =
    width / (chipId ? CROP_ASPECT_RATIO : PAGE_WIDTH / PAGE_HEIGHT);
  return (
    <View aria-hidden style={[styles.paper, {width, height}, style]}>
      {pageImages.canShowPage(pageId) && (
        // The key keeps a recycled list cell from showing its previous page.
        <CachedImage
          key={[pageId, chipId].join()}
          pageId={pageId}
          revision={revision}
          chipId={chipId}
          width={width}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  paper: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.paper,
  },
}));
