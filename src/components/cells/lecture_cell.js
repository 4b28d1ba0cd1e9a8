import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatTimestamp} from '../../utils/timestamps';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {MenuItemTouchable} from '../controls/menus';
import {ProgressLine} from '../controls/progress_line';
import {Touchable} from '../controls/touchable';
import {VideoThumbnail} from '../courses/video_thumbnail';

function listMarks(t, lecture) {
  return [
    !lecture.available && {
      icon: 'videoOff',
      color: 'danger',
      text: t('courses.videoUnavailable'),
    },
    lecture.note_id && {
      icon: 'note',
      color: 'accent',
      text: t('courses.hasNote'),
    },
    lecture.completed && {
      icon: 'check',
      color: 'secondaryText',
      text: t('courses.watched'),
    },
  ].filter(Boolean);
}

// With actions, the row has a long-press menu.
export function LectureCell({lecture, ...touchableProps}) {
  const {t} = useTranslation();
  const Container = touchableProps.actions ? MenuItemTouchable : Touchable;
  const marks = listMarks(t, lecture);
  const labelParts = [
    lecture.title,
    lecture.duration_sec && formatTimestamp(lecture.duration_sec),
    ...marks.map(mark => mark.text),
  ];
  return (
    <Container
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
      {...touchableProps}>
      <VideoThumbnail
        videoId={lecture.available ? lecture.provider_video_id : null}
        durationSec={lecture.duration_sec}
        style={styles.thumbnail}
      />
      <View style={styles.details}>
        <AppText variant="heading" numberOfLines={2}>
          {lecture.title}
        </AppText>
        <View style={styles.marks}>
          {marks.map(({icon, color, text}) => (
            <View key={icon} style={styles.mark}>
              <Icon name={icon} size={16} color={color} />
              <AppText variant="detail" color={color}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
        {lecture.watched_fraction > 0 && (
          <ProgressLine
            label={t('courses.watched')}
            fraction={lecture.watched_fraction}
          />
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  thumbnail: {width: 128},
  details: {flex: 1, gap: 4},
  marks: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  mark: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
