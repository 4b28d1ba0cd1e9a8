import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {createFeedQuery} from '../../api/classroom_queries';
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

export const FeedTab = observer(function FeedTab({classroom, draft, onInvite}) {
  const {classrooms} = useStore();
  const styles = useStyles();
  const query = useScreenQuery(createFeedQuery(classrooms.feeds, classroom.id));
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
      <View style={styles.footer}>
        <ReadableColumn style={styles.footerColumn}>
          <Composer
            draft={draft}
            isReadOnly={isReadOnly}
            onPosted={post => setSentPostId(post.id)}
          />
        </ReadableColumn>
      </View>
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
