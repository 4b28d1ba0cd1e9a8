import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../../ink/page_size';
import {formatTimestamp} from '../../utils/timestamps';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {MenuButton, MenuItemTouchable} from '../controls/menus';
import {useDateFormat} from '../hooks/use_date_format';
import {NoteThumbnail} from '../library/note_thumbnail';
import {useNoteActions} from '../library/use_note_actions';
import {CORNER_RADIUS, createThemedStyles} from '../theme/theme';

// A note starts with its lecture's title, and a course of one video has that title too.
function describeLecture({title, video_title, course_title, duration_sec}, t) {
  if (!video_title) {
    return null;
  }
  return {
    name:
      [video_title, course_title].find(name => name && name !== title) ??
      t('feed.lecture'),
    duration: duration_sec ? formatTimestamp(duration_sec) : null,
  };
}

export function NoteCardCell({note, width, onPress}) {
  const {t} = useTranslation();
  const {formatShortDate} = useDateFormat();
  const getNoteActions = useNoteActions();
  const styles = useStyles();
  const actions = getNoteActions(note);
  const lecture = describeLecture(note, t);
  const dateText = formatShortDate(note.updated_at);
  const pageHeight = (width * PAGE_HEIGHT) / PAGE_WIDTH;

  return (
    <View>
      <MenuItemTouchable
        actions={actions}
        aria-label={[note.title, lecture?.name, lecture?.duration, dateText]
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}>
        <NoteThumbnail noteId={note.id} width={width} style={styles.page} />
        <View style={styles.caption}>
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {note.title}
          </AppText>
          {lecture && (
            <View style={styles.lecture}>
              <Icon name="video" size={14} color="accent" />
              <AppText
                variant="caption"
                color="accent"
                numberOfLines={1}
                style={styles.lectureTitle}>
                {lecture.name}
              </AppText>
              {lecture.duration && (
                <AppText variant="caption" color="secondaryText">
                  {lecture.duration}
                </AppText>
              )}
            </View>
          )}
          <AppText variant="caption" color="secondaryText">
            {dateText}
          </AppText>
        </View>
      </MenuItemTouchable>
      <View style={[styles.menuButton, {top: pageHeight}]}>
        <MenuButton
          actions={actions}
          color="secondaryText"
          label={t('library.actionsFor', {name: note.title})}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {borderRadius: CORNER_RADIUS, boxShadow: `0 1px 4px ${colors.shadow}`},
  caption: {paddingTop: 12, gap: 2},
  title: {paddingEnd: 36},
  lecture: {flexDirection: 'row', alignItems: 'center', gap: 4},
  lectureTitle: {flexShrink: 1},
  menuButton: {position: 'absolute', end: 0},
}));
