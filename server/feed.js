// Creating or deleting a post increments the classroom's `feed_version` while its row is
// locked. So versions have no gaps, and they commit in order: a reader that sees
// version N can see every change up to N.

export const FEED_PAGE_SIZE = 50;
export const MAX_CHANGES_PER_POLL = 200;

async function readChanges(postRepository, {classroomId, viewer, after}) {
  const cursor = Math.min(viewer.feed_version, after + MAX_CHANGES_PER_POLL);
  if (cursor <= after) {
    return {cursor};
  }
  const range = {classroomId, minVersion: after + 1, maxVersion: cursor};
  const posts = await postRepository.listPosts({
    ...range,
    viewerId: viewer.account_id,
    limit: MAX_CHANGES_PER_POLL,
  });
  const hasOnlyNewPosts = posts.length === cursor - after;
  const deletedPostIds = hasOnlyNewPosts
    ? []
    : await postRepository.listDeletedIds(range);
  return {posts, deletedPostIds, cursor, hasMore: cursor < viewer.feed_version};
}

async function readPage(postRepository, {classroomId, viewer, maxVersion}) {
  const candidates = await postRepository.listPosts({
    classroomId,
    minVersion: 1,
    maxVersion,
    viewerId: viewer.account_id,
    limit: FEED_PAGE_SIZE + 1,
  });
  const posts = candidates.slice(-FEED_PAGE_SIZE);
  const hasOlderPosts = candidates.length > FEED_PAGE_SIZE;
  return {posts, olderCursor: hasOlderPosts ? posts[0].feed_version : null};
}

// Reads the changes since `after`, or the page that precedes `before`, or else the latest page.
export async function readFeed(
  postRepository,
  {classroomId, viewer, after, before},
) {
  if (after !== undefined) {
    return readChanges(postRepository, {classroomId, viewer, after});
  }
  if (before !== undefined) {
    return readPage(postRepository, {
      classroomId,
      viewer,
      maxVersion: before - 1,
    });
  }
  const cursor = viewer.feed_version;
  const page = await readPage(postRepository, {
    classroomId,
    viewer,
    maxVersion: cursor,
  });
  return {...page, cursor};
}
