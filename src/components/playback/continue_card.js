import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {formatTimestamp} from '../../utils/timestamps';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {ProgressLine} from '../controls/progress_line';
import {Touchable} from '../controls/touchable';
import {VideoThumbnail} from '../courses/video_thumbnail';
import {useStore} from '../hooks/store_context';
import {useOpenNote} from '../library/use_open_note';
import {CORNER_RADIUS, createThemedStyles} from '../theme/theme';
import {NextLecture} from './next_lecture';

// fraction is null while the duration is unknown.
function describeProgress({position_sec, duration_sec, completed}, t) {
  if (completed && position_sec === 0) {
    return {text: t('playback.watched'), fraction: 1};
  }
  const position = formatTimestamp(position_sec);
  if (!duration_sec) {
    return {text: position, fraction: null};
  }
  const duration = formatTimestamp(duration_sec);
  return {
    text: t('playback.progress', {position, duration}),
    fraction: Math.min(position_sec / duration_sec, 1),
  };
}

// Reopens the last lecture note at its saved page and video position. Once that lecture is watched,
// it also offers the next one.
export const ContinueCard = observer(function ContinueCard() {
  const {t} = useTranslation();
  const lecture = useStore().playback.progress.last_lecture;
  const openNote = useOpenNote();
  const styles = useStyles();

  if (!lecture) {
    return null;
  }
  const {text, fraction} = describeProgress(lecture, t);
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[t('playback.continue'), lecture.title, text].join(', ')}
        onPress={() => openNote({noteId: lecture.note_id})}
        style={styles.lecture}>
        <VideoThumbnail videoId={lecture.video_id} style={styles.thumbnail} />
        <View style={styles.details}>
          <AppText variant="label" color="accent">
            {t('playback.continue')}
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {lecture.title}
          </AppText>
          <View style={styles.progress}>
            {fraction !== null && (
              <ProgressLine
                fraction={fraction}
                label={text}
                style={styles.line}
              />
            )}
            <AppText variant="caption" color="secondaryText">
              {text}
            </AppText>
          </View>
        </View>
        <Icon name="chevronForward" size={18} color="outline" />
      </Touchable>
      {lecture.completed === 1 && (
        <NextLecture videoId={lecture.video_id} style={styles.nextLecture} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  lecture: {padding: 12, flexDirection: 'row', alignItems: 'center'},
  nextLecture: {
    paddingVertical: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  thumbnail: {width: '34%', maxWidth: 160},
  details: {flex: 1, paddingStart: 12, paddingEnd: 4},
  progress: {
    marginTop: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  line: {flexGrow: 1, flexBasis: 48, maxWidth: 280},
}));
