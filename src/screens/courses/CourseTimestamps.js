import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {LockedNotebookCell} from '../../components/cells/locked_notebook_cell';
import {SafeArea} from '../../components/controls/safe_area';
import {EmptyState} from '../../components/feedback/empty_state';
import {useStore} from '../../components/hooks/store_context';
import {useOpenNote} from '../../components/library/use_open_note';
import {READABLE_WIDTH} from '../../components/theme/theme';
import {TimestampList} from '../../components/timestamps/timestamp_list';

export const CourseTimestamps = observer(function CourseTimestamps({route}) {
  const {t} = useTranslation();
  const {courses, library, lock, playback} = useStore();
  const {courseId} = route.params;
  const chips = playback.listCourseChips(courseId);
  const notebook = library.getNotebook(
    courses.getCourse(courseId)?.notebook_id,
  );
  const isNotebookClosed = Boolean(notebook) && lock.isClosed(notebook.id);
  const openNote = useOpenNote();

  function openChip({note_id, page_id, y, payload: {videoId, seconds}}) {
    openNote({
      noteId: note_id,
      pageId: page_id,
      pageY: y,
      playFrom: {videoId, seconds},
    });
  }

  if (chips.length === 0 && !isNotebookClosed) {
    return (
      <EmptyState
        icon="timestamp"
        title={t('timestamps.emptyTitle')}
        message={t('timestamps.emptyMessage')}
      />
    );
  }
  return (
    <SafeArea edges={['left', 'right']} style={styles.column}>
      {isNotebookClosed && (
        <LockedNotebookCell
          notebook={notebook}
          description={t('lock.lockedMessage')}
        />
      )}
      {chips.length > 0 && <TimestampList chips={chips} onSelect={openChip} />}
    </SafeArea>
  );
});

const styles = StyleSheet.create({
  column: {width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center'},
});
