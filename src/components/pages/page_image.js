import {useEffect, useState} from 'react';
import {Image, PixelRatio, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {PAGE_BOUNDS} from '../../ink/page_size';
import {Icon} from '../controls/icon';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

// The image of the previous revision stays until the next one is ready.
function CachedImage({pageId, revision, region, width, hidesChips}) {
  const {page_images: pageImages} = useStore();
  const [{uri, hasFailed}, setResult] = useState({});
  const widthPx = PixelRatio.getPixelSizeForLayoutSize(width);
  const {x, y, w, h} = region;

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    pageImages
      .loadImageUri({pageId, region: {x, y, w, h}, widthPx, hidesChips, signal})
      .then(loadedUri => ({uri: loadedUri}))
      .catch(() => ({hasFailed: true}))
      .then(result => !signal.aborted && setResult(result));
    return () => controller.abort();
  }, [pageImages, pageId, revision, x, y, w, h, widthPx, hidesChips]);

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

// A thumbnail of the page, or a crop if region {x, y, w, h} is given. Its parent labels it.
export const PageImage = observer(function PageImage({
  pageId,
  revision,
  region = PAGE_BOUNDS,
  width,
  hidesChips,
  style,
}) {
  const {page_images: pageImages} = useStore();
  const styles = useStyles();
  const height = (width * region.h) / region.w;
  return (
    <View aria-hidden style={[styles.paper, {width, height}, style]}>
      {pageImages.canShowPage(pageId) && (
        // The key keeps a recycled list cell from showing its previous page.
        <CachedImage
          key={[pageId, region.x, region.y].join()}
          pageId={pageId}
          revision={revision}
          region={region}
          width={width}
          hidesChips={hidesChips}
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
