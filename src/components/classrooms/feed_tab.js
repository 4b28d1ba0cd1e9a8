import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useFocusEffect} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  createAuthorNamesQuery,
  createFeedQuery,
} from '../../api/classroom_queries';
import {ActionButton} from '../controls/action_button';
import {EmptyState} from '../feedback/empty_state';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';
import {Composer} from './composer';
import {PostList} from './post_list';
import {QueryPlaceholder, ReadOnlyBanner} from './query_status';
import {ReadableColumn} from './readable_column';
import {useIsReadOnly, useScreenQuery} from './use_screen_query';

function FeedContent({query, classroom, onInvite, ...listProps}) {
  const {t} = useTranslation();
  const feed = query.data;
  if (!feed) {
    return <QueryPlaceholder query={query} />;
  }
  if (feed.posts.length === 0 && feed.olderCursor === null) {
    return (
      <EmptyState
        icon="post"
        title={t('feed.emptyTitle')}
        message={t('feed.emptyMessage')}>
        {classroom.role === 'owner' && (
          <ActionButton
            variant="secondary"
            icon="join"
            label={t('feed.invite')}
            onPress={onInvite}
          />
        )}
      </EmptyState>
    );
  }
  return <PostList classroom={classroom} feed={feed} {...listProps} />;
}

function FeedFooter({children}) {
  const {classrooms} = useStore();
  const styles = useStyles();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      classrooms.setComposerHeight(height);
      return () => classrooms.setComposerHeight(0);
    }, [classrooms, height]),
  );

  return (
    <View
      testID="feed-footer"
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      style={styles.footer}>
      <ReadableColumn style={styles.footerColumn}>{children}</ReadableColumn>
    </View>
  );
}

export const FeedTab = observer(function FeedTab({classroom, draft, onInvite}) {
  const {classrooms} = useStore();
  const styles = useStyles();
  const query = useScreenQuery(createFeedQuery(classrooms.feeds, classroom.id));
  useScreenQuery(createAuthorNamesQuery(classrooms.api, classroom.id));
  const isReadOnly = useIsReadOnly(query);
  const [sentPostId, setSentPostId] = useState(null);

  return (
    <>
      {isReadOnly && query.data && <ReadOnlyBanner query={query} />}
      <View style={styles.content}>
        <FeedContent
          query={query}
          classroom={classroom}
          isReadOnly={isReadOnly}
          sentPostId={sentPostId}
          onInvite={onInvite}
        />
      </View>
      <FeedFooter>
        <Composer
          draft={draft}
          isReadOnly={isReadOnly}
          onPosted={post => setSentPostId(post.id)}
        />
      </FeedFooter>
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  content: {flex: 1},
  footer: {
    flexShrink: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  footerColumn: {flexShrink: 1},
}));
