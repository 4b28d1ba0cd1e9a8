import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {buildVideoUrl} from '@scrawlback/common/lecture_link.js';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LectureCell} from '../cells/lecture_cell';
import {RowCell} from '../cells/row_cell';
import {RowGroup} from '../cells/row_group';
import {EmptyState} from '../feedback/empty_state';
import {useServices, useStore} from '../hooks/store_context';
import {useLayoutSize} from '../hooks/use_layout_size';
import {READABLE_WIDTH} from '../theme/theme';
import {CourseProgress} from './course_progress';
import {ImportStatus} from './import_status';
import {useOpenLecture} from './use_open_lecture';

function CourseOverview({course}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.overview}>
      {course.import_state !== 'done' && <ImportStatus course={course} />}
      <RowGroup>
        <View style={styles.progress}>
          <CourseProgress course={course} />
        </View>
        <RowCell
          icon="timestamp"
          title={t('courses.allTimestamps')}
          hasChevron
          onPress={() =>
            navigation.navigate('CourseTimestamps', {courseId: course.id})
          }
        />
      </RowGroup>
    </View>
  );
}

export const LectureList = observer(function LectureList({course}) {
  const {t} = useTranslation();
  const {courses} = useStore();
  const {shareOut} = useServices();
  const openLecture = useOpenLecture();
  const [{width}, handleLayout] = useLayoutSize();
  const {left, right} = useSafeAreaInsets();

  function renderLecture({item: lecture}) {
    const videoId = lecture.provider_video_id;
    const shareAction = {
      id: 'share',
      title: t('courses.shareLink'),
      icon: 'share',
      onSelect: () => shareOut.shareText(buildVideoUrl(videoId)),
    };
    return (
      <LectureCell
        lecture={lecture}
        actions={[shareAction]}
        onPress={() => openLecture({videoId, courseId: course.id})}
      />
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      <FlashList
        data={courses.listLectures(course.id)}
        keyExtractor={lecture => lecture.provider_video_id}
        renderItem={renderLecture}
        ListHeaderComponent={<CourseOverview course={course} />}
        ListEmptyComponent={
          <EmptyState icon="videoOff" message={t('courses.noLectures')} />
        }
        contentContainerStyle={{
          paddingHorizontal: Math.max(
            left,
            right,
            (width - READABLE_WIDTH) / 2,
          ),
        }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  screen: {flex: 1},
  overview: {paddingHorizontal: 16, paddingVertical: 8, gap: 12},
  progress: {padding: 16},
});
