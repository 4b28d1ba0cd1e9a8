import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {NotebookChoice, ScopeChoice} from '../courses/import_options';
import {ImportStatus} from '../courses/import_status';
import {LinkForm} from '../courses/link_form';
import {useCloseOnNewShare} from '../courses/use_close_on_new_share';
import {VideoThumbnail} from '../courses/video_thumbnail';
import {Banner} from '../feedback/banner';
import {LoadingState} from '../feedback/loading_state';
import {useStore} from '../hooks/store_context';
import {Sheet, useCloseSheet} from './sheet';

function CoursePreview({videoId, title, videoCount}) {
  const {t} = useTranslation();
  return (
    <View style={styles.preview}>
      <VideoThumbnail videoId={videoId} style={styles.thumbnail} />
      <View style={styles.previewText}>
        <AppText variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {t('courses.lectureCount', {count: videoCount})}
        </AppText>
      </View>
    </View>
  );
}

const ImportSummary = observer(function ImportSummary({draft}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const {course} = draft;
  return (
    <>
      <CoursePreview
        videoId={course.first_video_id}
        title={course.title}
        videoCount={course.video_count}
      />
      <Banner icon="checkCircle" message={draft.summary_lines.join('\n')} />
      <ActionButton
        label={
          course.source_kind === 'video'
            ? t('import.openLecture')
            : t('import.openCourse')
        }
        onPress={() => closeSheet(course)}
      />
    </>
  );
});

export const ImportSheet = observer(function ImportSheet({payload: {draft}}) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  const closeSheet = useCloseSheet();
  const [typedText, setTypedText] = useState(draft.text);
  useEffect(() => draft.closeDraft, [draft]);
  const hasUnsavedInput = typedText !== draft.text;
  useCloseOnNewShare(draft, hasUnsavedInput);
  const {step, first_page: firstPage} = draft;

  return (
    <Sheet
      title={step === 'entry' ? t('courses.addLink') : t('import.title')}
      hasUnsavedInput={hasUnsavedInput}
      footer={
        step === 'confirmation' && (
          <ActionButton
            label={t('import.confirm')}
            onPress={() => feedback.runReportingErrors(draft.queueImport)}
          />
        )
      }>
      {step === 'summary' ? (
        <ImportSummary draft={draft} />
      ) : (
        <>
          {step === 'entry' && (
            <LinkForm
              draft={draft}
              text={typedText}
              onChangeText={setTypedText}
            />
          )}
          {step === 'loading' && <LoadingState />}
          {step !== 'entry' && firstPage && (
            <CoursePreview
              videoId={firstPage.videos[0]?.providerVideoId}
              title={firstPage.title}
              videoCount={firstPage.totalCount}
            />
          )}
          {step === 'queued' && <ImportStatus course={draft.course} />}
          {draft.has_scope_choice && <ScopeChoice draft={draft} />}
          {(step === 'confirmation' || step === 'queued') && (
            <NotebookChoice draft={draft} />
          )}
          {step === 'queued' && (
            <ActionButton
              variant="secondary"
              label={t('common.done')}
              onPress={() => closeSheet()}
            />
          )}
        </>
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  preview: {flexDirection: 'row', alignItems: 'center', gap: 16},
  thumbnail: {width: 128},
  previewText: {flex: 1, gap: 4},
});
