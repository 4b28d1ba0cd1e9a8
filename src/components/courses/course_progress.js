import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {ProgressLine} from '../controls/progress_line';

export function CourseProgress({course}) {
  const {t} = useTranslation();
  const watchedText = t('courses.watchedPercent', {
    fraction: course.watched_fraction,
  });
  return (
    <View style={styles.column}>
      <View style={styles.line}>
        <AppText variant="detail" color="secondaryText">
          {t('courses.lectureCount', {count: course.video_count})}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {watchedText}
        </AppText>
      </View>
      <ProgressLine label={watchedText} fraction={course.watched_fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: 8},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
