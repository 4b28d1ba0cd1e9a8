import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getElementText} from '../../utils/search_text';
import {SearchResultCell} from '../cells/search_result_cell';
import {useOpenLecture} from '../courses/use_open_lecture';
import {VideoThumbnail} from '../courses/video_thumbnail';
import {useStore} from '../hooks/store_context';
import {SmallCover} from './cover_art';
import {NoteThumbnail} from './note_thumbnail';
import {useFolderNames} from './use_folder_names';
import {useOpenNote} from './use_open_note';

export const NotebookResult = observer(function NotebookResult({
  record: notebook,
  words,
}) {
  const navigation = useNavigation();
  const {getFolderName} = useFolderNames();
  return (
    <SearchResultCell
      leading={<SmallCover colorName={notebook.cover_color} />}
      text={notebook.title}
      description={getFolderName(notebook.folder_id)}
      words={words}
      onPress={() => navigation.navigate('Notebook', {notebookId: notebook.id})}
    />
  );
});

export const NoteResult = observer(function NoteResult({record: note, words}) {
  const {library} = useStore();
  const openNote = useOpenNote();
  const details = [
    library.getNotebook(note.notebook_id)?.title,
    note.video_title !== note.title && note.video_title,
  ];
  return (
    <SearchResultCell
      leading={<NoteThumbnail noteId={note.id} />}
      text={note.title}
      description={details.filter(Boolean).join(' · ')}
      words={words}
      onPress={() => openNote({noteId: note.id})}
    />
  );
});

export function ElementResult({record: element, words}) {
  const {t} = useTranslation();
  const openNote = useOpenNote();
  const {note_id: noteId, page_id: pageId} = element;
  return (
    <SearchResultCell
      leading={
        <NoteThumbnail page={{id: pageId, revision: element.page_revision}} />
      }
      text={getElementText(element.payload)}
      description={t('search.pageLocation', {
        title: element.note_title,
        pageNumber: element.page_position + 1,
      })}
      words={words}
      onPress={() => openNote({noteId, pageId, pageY: element.y})}
    />
  );
}

export function LectureResult({record: lecture, words}) {
  const openLecture = useOpenLecture();
  return (
    <SearchResultCell
      leading={
        <VideoThumbnail videoId={lecture.id} style={styles.videoThumbnail} />
      }
      text={lecture.title}
      description={lecture.course_title}
      words={words}
      onPress={() =>
        openLecture({videoId: lecture.id, courseId: lecture.course_id})
      }
    />
  );
}

const styles = StyleSheet.create({
  videoThumbnail: {width: 80, borderRadius: 4},
});
