import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {FlashList} from '@shopify/flash-list';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {PostCell} from '../cells/post_cell';
import {ActionButton} from '../controls/action_button';
import {MenuButton} from '../controls/menus';
import {Banner} from '../feedback/banner';
import {Spinner} from '../feedback/spinner';
import {useStore} from '../hooks/store_context';
import {ReadableColumn} from './readable_column';
import {usePostActions} from './use_post_actions';

// Within this fraction of its height from the end, the list follows new posts. Elsewhere it stays still.
const END_THRESHOLD = 0.1;
// A list of fewer posts, as after blocking their author, may be too short to scroll.
const MIN_POST_COUNT = 25;
const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
};

const FeedPost = observer(function FeedPost({post, classroom, isReadOnly}) {
  const {t} = useTranslation();
  const {copyAction, reportAction, blockAction, deleteAction} = usePostActions(
    post,
    classroom,
  );
  const actions = isReadOnly
    ? [copyAction]
    : [copyAction, reportAction, blockAction, deleteAction];
  return (
    <ReadableColumn>
      <PostCell
        post={post}
        menu={
          actions.some(Boolean) && (
            <MenuButton
              actions={actions}
              color="secondaryText"
              label={t('feed.postActions', {name: post.authorName})}
            />
          )
        }
      />
    </ReadableColumn>
  );
});

function OlderPostsStatus({request}) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  return (
    <ReadableColumn isPadded>
      {request.isError ? (
        <Banner
          isError
          icon="warning"
          message={feedback.getErrorMessage(request.error)}
          action={{label: t('common.retry'), onPress: () => request.mutate()}}
        />
      ) : (
        <View style={styles.spinnerRow}>
          {request.isPending && <Spinner />}
        </View>
      )}
    </ReadableColumn>
  );
}

// The list scrolls to its end whenever sentPostId, the user's latest post, changes.
export function PostList({classroom, feed, isReadOnly, sentPostId}) {
  const {t} = useTranslation();
  const {classrooms} = useStore();
  const listRef = useRef(null);
  const latestSequence = feed.posts.at(-1)?.sequence ?? 0;
  // The latest post's sequence when the user scrolled away from the end, or null while at the end.
  const [seenSequence, setSeenSequence] = useState(null);
  // The first post's id at the latest scroll near the start, or null. FlashList does not report the
  // scroll that follows a prepended page, so a boolean would stay true and load every page.
  const [reachedPostId, setReachedPostId] = useState(null);
  const firstPostId = feed.posts[0]?.id;
  const isNearStart = reachedPostId === firstPostId;
  const olderRequest = useMutation({
    mutationFn: () => classrooms.feeds.loadOlderPosts(classroom.id),
  });
  const {mutate: loadOlderPosts} = olderRequest;
  const needsOlderPosts =
    (isNearStart || feed.posts.length < MIN_POST_COUNT) && !isReadOnly;

  useEffect(() => {
    if (needsOlderPosts && feed.olderCursor !== null) {
      loadOlderPosts();
    }
  }, [needsOlderPosts, feed.olderCursor, loadOlderPosts]);

  useEffect(() => {
    if (sentPostId) {
      listRef.current.scrollToEnd();
    }
  }, [sentPostId]);

  function handleScroll({nativeEvent}) {
    const {
      contentOffset,
      contentSize,
      layoutMeasurement: viewport,
    } = nativeEvent;
    const endDistance = contentSize.height - viewport.height - contentOffset.y;
    const isAtEnd = endDistance <= viewport.height * END_THRESHOLD;
    setSeenSequence(sequence =>
      isAtEnd ? null : (sequence ?? latestSequence),
    );
    setReachedPostId(contentOffset.y < viewport.height ? firstPostId : null);
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="feed"
        data={feed.posts}
        keyExtractor={post => post.id}
        renderItem={({item}) => (
          <FeedPost post={item} classroom={classroom} isReadOnly={isReadOnly} />
        )}
        ListHeaderComponent={<OlderPostsStatus request={olderRequest} />}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
      />
      {seenSequence !== null && latestSequence > seenSequence && (
        <ActionButton
          icon="moveDown"
          label={t('feed.newPosts')}
          onPress={() => listRef.current.scrollToEnd()}
          style={styles.newPostsButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the posts still when the spinner appears.
  spinnerRow: {height: 20},
  container: {flex: 1},
  newPostsButton: {
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    borderRadius: 22,
  },
});
