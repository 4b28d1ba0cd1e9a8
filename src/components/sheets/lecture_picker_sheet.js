import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {LectureCell} from '../cells/lecture_cell';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {showImportSheet} from '../courses/show_import_sheet';
import {EmptyState} from '../feedback/empty_state';
import {useStore} from '../hooks/store_context';
import {Sheet, useCloseSheet} from './sheet';

// Closes with the provider video id of the chosen lecture.
export const LecturePickerSheet = observer(function LecturePickerSheet() {
  const {t} = useTranslation();
  const {courses, imports} = useStore();
  const closeSheet = useCloseSheet();
  const rows = courses.all_courses
    .filter(course => course.video_count > 0)
    .flatMap(course => [
      {course},
      ...courses.listLectures(course.id).map(lecture => ({course, lecture})),
    ]);

  async function addLink() {
    const course = await showImportSheet(imports);
    if (course?.source_kind === 'video') {
      closeSheet(course.source_id);
    }
  }

  function renderRow({item: {course, lecture}}) {
    return lecture ? (
      <LectureCell
        lecture={lecture}
        onPress={() => closeSheet(lecture.provider_video_id)}
      />
    ) : (
      <AppText
        role="heading"
        variant="label"
        color="secondaryText"
        style={styles.heading}>
        {course.title}
      </AppText>
    );
  }

  return (
    <Sheet
      title={t('courses.chooseLecture')}
      isScrollable={false}
      footer={
        <ActionButton
          variant="secondary"
          icon="link"
          label={t('courses.addLink')}
          onPress={addLink}
        />
      }>
      {rows.length === 0 ? (
        <EmptyState icon="courses" title={t('courses.emptyTitle')} />
      ) : (
        <View style={styles.list}>
          <FlashList
            keyboardShouldPersistTaps="handled"
            data={rows}
            renderItem={renderRow}
            getItemType={row => (row.lecture ? 'lecture' : 'course')}
            keyExtractor={row =>
              `${row.course.id} ${row.lecture?.provider_video_id}`
            }
            maintainVisibleContentPosition={{disabled: true}}
          />
        </View>
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  list: {height: 480, flexShrink: 1, marginBottom: 12, paddingHorizontal: 4},
  heading: {paddingHorizontal: 16, paddingTop: 8},
});
