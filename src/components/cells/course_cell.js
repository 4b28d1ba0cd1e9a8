import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatLectureLink, getCourseLink} from '../../utils/lecture_sources';
import {AppText} from '../controls/app_text';
import {MenuButton, MenuItemTouchable} from '../controls/menus';
import {CourseProgress} from '../courses/course_progress';
import {ImportStatus} from '../courses/import_status';
import {useCourseActions} from '../courses/use_course_actions';
import {useOpenCourse} from '../courses/use_open_course';
import {VideoThumbnail} from '../courses/video_thumbnail';
import {CORNER_RADIUS, createThemedStyles} from '../theme/theme';
import {SwipeToDelete} from './swipe_to_delete';

function ImportedCourse({course, actions}) {
  const {t} = useTranslation();
  const openCourse = useOpenCourse();
  const styles = useStyles();
  const labelParts = [
    course.title,
    t('courses.lectureCount', {count: course.video_count}),
    t('courses.watchedPercent', {fraction: course.watched_fraction}),
  ];
  return (
    <MenuItemTouchable
      actions={actions}
      aria-label={labelParts.join(', ')}
      onPress={() => openCourse(course)}>
      <VideoThumbnail
        videoId={course.first_video_id}
        durationSec={course.duration_sec}
        style={styles.thumbnail}
      />
      <View style={styles.details}>
        <AppText variant="heading" numberOfLines={2}>
          {course.title}
        </AppText>
        <CourseProgress course={course} />
      </View>
    </MenuItemTouchable>
  );
}

// A course whose first import has not finished. Its title is unknown if it was shared offline.
function PendingCourse({course, actions}) {
  const styles = useStyles();
  return (
    <View style={styles.pendingHeader}>
      <AppText variant="heading" numberOfLines={2} style={styles.pendingTitle}>
        {course.title || formatLectureLink(getCourseLink(course))}
      </AppText>
      <MenuButton actions={actions} />
    </View>
  );
}

export function CourseCell({course}) {
  const {getCourseActions, deleteCourse} = useCourseActions();
  const styles = useStyles();
  const isDone = course.import_state === 'done';
  const Summary =
    isDone || course.video_count > 0 ? ImportedCourse : PendingCourse;
  return (
    <SwipeToDelete
      key={course.id}
      onDelete={() => deleteCourse(course)}
      style={styles.frame}>
      <View style={styles.card}>
        <Summary course={course} actions={getCourseActions(course)} />
        {!isDone && (
          <View style={styles.status}>
            <ImportStatus course={course} />
          </View>
        )}
      </View>
    </SwipeToDelete>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexGrow: 1,
    margin: 8,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  card: {backgroundColor: colors.surface},
  thumbnail: {borderRadius: 0},
  details: {padding: 16, gap: 4},
  pendingHeader: {
    paddingStart: 16,
    paddingEnd: 4,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  pendingTitle: {flex: 1, minWidth: 0},
  status: {paddingHorizontal: 16, paddingBottom: 16},
}));
