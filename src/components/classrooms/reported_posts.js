import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {createReportsQuery} from '../../api/classroom_queries';
import {PostCell} from '../cells/post_cell';
import {RowGroup} from '../cells/row_group';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {useStore} from '../hooks/store_context';
import {usePostActions} from './use_post_actions';
import {useScreenQuery} from './use_screen_query';

// Further reports appear as these are resolved.
const MAX_VISIBLE_REPORTS = 10;

const Report = observer(function Report({
  report: {post, reportCount},
  classroom,
  isReadOnly,
}) {
  const {t} = useTranslation();
  const {classrooms, feedback} = useStore();
  const {deleteAction} = usePostActions(post, classroom);
  const canDismiss = classrooms.isActionAllowed('dismissReports', post.id);
  return (
    <>
      <PostCell post={post} />
      <View style={styles.actions}>
        <AppText variant="label" color="danger" style={styles.count}>
          {t('members.reportCount', {count: reportCount})}
        </AppText>
        {canDismiss && (
          <ActionButton
            variant="plain"
            label={t('members.keepPost')}
            disabled={isReadOnly}
            onPress={() =>
              feedback.runReportingErrors(() => classrooms.dismissReports(post))
            }
          />
        )}
        {deleteAction && (
          <ActionButton
            variant="danger"
            label={deleteAction.title}
            disabled={isReadOnly}
            onPress={deleteAction.onSelect}
          />
        )}
      </View>
    </>
  );
});

export const ReportedPosts = observer(function ReportedPosts({
  classroom,
  isReadOnly,
}) {
  const {t} = useTranslation();
  const {api} = useStore().classrooms;
  const {data: reports = []} = useScreenQuery(
    createReportsQuery(api, classroom.id),
  );
  return (
    reports.length > 0 && (
      <RowGroup title={t('members.reports')}>
        {reports.slice(0, MAX_VISIBLE_REPORTS).map(report => (
          <Report
            key={report.post.id}
            report={report}
            classroom={classroom}
            isReadOnly={isReadOnly}
          />
        ))}
      </RowGroup>
    )
  );
});

const styles = StyleSheet.create({
  actions: {
    paddingHorizontal: 16,
    paddingBottom: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
  },
  count: {flexGrow: 1},
});
