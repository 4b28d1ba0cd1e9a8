import {StyleSheet, useWindowDimensions} from 'react-native';
import {observer} from 'mobx-react';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {CourseCell} from '../cells/course_cell';
import {ActionButton} from '../controls/action_button';
import {SafeArea} from '../controls/safe_area';
import {EmptyState} from '../feedback/empty_state';
import {useStore} from '../hooks/store_context';
import {useImportLink} from './use_open_course';

const MIN_COLUMN_WIDTH = 280;

export const CourseList = observer(function CourseList() {
  const {t} = useTranslation();
  const {courses} = useStore();
  const importLink = useImportLink();
  const {width} = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));

  if (courses.all_courses.length === 0) {
    return (
      <EmptyState
        icon="courses"
        title={t('courses.emptyTitle')}
        message={t('courses.emptyMessage')}>
        <ActionButton
          icon="link"
          label={t('courses.addLink')}
          onPress={() => importLink()}
        />
      </EmptyState>
    );
  }
  return (
    <SafeArea edges={['left', 'right']}>
      <FlashList
        // FlashList keeps the row heights of the previous column count.
        key={columnCount}
        data={courses.all_courses}
        numColumns={columnCount}
        keyExtractor={course => course.id}
        renderItem={({item}) => <CourseCell course={item} />}
        // A new course is first, and must not be inserted above the visible area.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
      />
    </SafeArea>
  );
});

const styles = StyleSheet.create({
  content: {padding: 8},
});
