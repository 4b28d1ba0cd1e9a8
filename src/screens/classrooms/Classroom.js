import {useEffect, useLayoutEffect, useState} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {observer} from 'mobx-react';
import {useHeaderHeight} from '@react-navigation/elements';
import {createReportsQuery} from '../../api/classroom_queries';
import {ClassroomTabBar} from '../../components/classrooms/classroom_tab_bar';
import {FeedTab} from '../../components/classrooms/feed_tab';
import {MembersTab} from '../../components/classrooms/members_tab';
import {
  useClassroomsQuery,
  useScreenQuery,
} from '../../components/classrooms/use_screen_query';
import {SafeArea} from '../../components/controls/safe_area';
import {useStore} from '../../components/hooks/store_context';
import {createThemedStyles} from '../../components/theme/theme';

const MIN_WINDOW_WIDTH_FOR_HEADER_TABS = 660;

export const Classroom = observer(function Classroom({navigation, route}) {
  const {classroomId} = route.params;
  const {account, classrooms} = useStore();
  const draft = classrooms.drafts.getDraft(classroomId);
  const classroom = useClassroomsQuery().data?.find(
    ({id}) => id === classroomId,
  );
  const {data: reports = []} = useScreenQuery({
    ...createReportsQuery(classrooms.api, classroomId),
    enabled: classroom?.role === 'owner',
  });
  const hasReports = reports.length > 0;
  const [tab, setTab] = useState('feed');
  const hasHeaderTabs =
    useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_HEADER_TABS;
  const headerHeight = useHeaderHeight();
  const styles = useStyles();
  const title = classroom?.name ?? '';
  // At sign-out, the stack removes this screen by itself.
  const hasLostAccess = account.is_signed_in && !classroom;

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: hasHeaderTabs
        ? () => (
            <ClassroomTabBar
              selectedTab={tab}
              hasReports={hasReports}
              onSelect={setTab}
            />
          )
        : undefined,
    });
  }, [navigation, title, hasHeaderTabs, tab, hasReports]);

  useEffect(() => {
    if (hasLostAccess) {
      navigation.popTo('Classrooms');
    }
  }, [navigation, hasLostAccess]);

  if (!classroom || !draft) {
    return null;
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.screen}>
      {!hasHeaderTabs && (
        <ClassroomTabBar
          selectedTab={tab}
          hasReports={hasReports}
          onSelect={setTab}
        />
      )}
      <SafeArea edges={['left', 'right']} style={styles.content}>
        {tab === 'feed' ? (
          <FeedTab
            classroom={classroom}
            draft={draft}
            onInvite={() => setTab('members')}
          />
        ) : (
          <MembersTab classroom={classroom} />
        )}
      </SafeArea>
    </KeyboardAvoidingView>
  );
});

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1},
  content: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
