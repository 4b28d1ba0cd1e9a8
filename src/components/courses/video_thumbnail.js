import {Image, StyleSheet, View} from 'react-native';
import {formatTimestamp} from '../../utils/timestamps';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {useServices} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

// The icon lies beneath the image, so it shows while the image loads and when offline.
export function VideoThumbnail({videoId, durationSec, style}) {
  const {getVideoThumbnailUrl} = useServices();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name="video" size={28} color="accent" />
      {videoId && (
        <Image
          key={videoId}
          source={{uri: getVideoThumbnailUrl(videoId)}}
          style={StyleSheet.absoluteFill}
        />
      )}
      {durationSec > 0 && (
        <AppText
          variant="caption"
          color="onMedia"
          maxFontSizeMultiplier={1.4}
          style={styles.duration}>
          {formatTimestamp(durationSec)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: 8,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
  duration: {
    position: 'absolute',
    end: 4,
    bottom: 4,
    paddingHorizontal: 4,
    borderRadius: 4,
    overflow: 'hidden',
    fontWeight: '600',
    backgroundColor: colors.mediaScrim,
  },
}));
