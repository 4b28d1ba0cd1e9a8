import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {CONTROL_ROW_HEIGHT} from '../../utils/editor_layout';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useOpenLecture} from '../courses/use_open_lecture';
import {VideoThumbnail} from '../courses/video_thumbnail';
import {useStore} from '../hooks/store_context';
import {LectureTitle} from './lecture_title';

// Opens the lecture after videoId, by default the open note's, if its course has one. onSelect is
// called first.
export const NextLecture = observer(function NextLecture({
  videoId,
  hasThumbnail = true,
  onSelect,
  style,
}) {
  const {t} = useTranslation();
  const {courses, playback} = useStore();
  const video = videoId ? courses.getNextVideo(videoId) : playback.next_video;
  const openLecture = useOpenLecture();

  function handlePress() {
    onSelect?.();
    openLecture({videoId: video.provider_video_id});
  }

  if (!video) {
    return null;
  }
  return (
    <View style={style}>
      <Touchable
        aria-label={[t('playback.nextLecture'), video.title].join(', ')}
        onPress={handlePress}
        style={styles.row}>
        {hasThumbnail && (
          <VideoThumbnail
            videoId={video.provider_video_id}
            style={styles.thumbnail}
          />
        )}
        <LectureTitle caption={t('playback.nextLecture')} title={video.title} />
        <Icon name="chevronForward" size={18} color="outline" />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    height: CONTROL_ROW_HEIGHT,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  thumbnail: {width: 72},
});
