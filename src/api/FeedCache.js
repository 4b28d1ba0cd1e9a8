const ALL_FEEDS = {queryKey: ['feed']};

export function getFeedKey(classroomId) {
  return ['feed', classroomId];
}

// Returns posts itself if no name differs.
function renameAuthors(posts, namesByUid) {
  function hasStaleName({authorUid, authorName}) {
    return (
      namesByUid.has(authorUid) && namesByUid.get(authorUid) !== authorName
    );
  }
  if (!posts.some(hasStaleName)) {
    return posts;
  }
  return posts.map(post =>
    hasStaleName(post)
      ? {...post, authorName: namesByUid.get(post.authorUid)}
      : post,
  );
}

function mergePosts(posts, {posts: addedPosts = [], deletedPostIds = []}) {
  if (addedPosts.length === 0 && deletedPostIds.length === 0) {
    return posts;
  }
  // The server sends every post with its author's current name.
  const namesByUid = new Map(
    addedPosts.map(post => [post.authorUid, post.authorName]),
  );
  const postsById = new Map(
    [...renameAuthors(posts, namesByUid), ...addedPosts].map(post => [
      post.id,
      post,
    ]),
  );
  deletedPostIds.forEach(postId => postsById.delete(postId));
  return [...postsById.values()].sort(
    (first, second) => first.sequence - second.sequence,
  );
}

// Maintains one query per classroom, whose data is {posts (oldest first), cursor, olderCursor}.
// A null cursor makes the next fetch replace the posts with the latest page.
export class FeedCache {
  constructor({queryClient, api, onPostDeleted}) {
    this.queryClient = queryClient;
    this.api = api;
    this.onPostDeleted = onPostDeleted;
  }

  getFeed(classroomId) {
    return this.queryClient.getQueryData(getFeedKey(classroomId));
  }

  async fetchFeed(classroomId) {
    const after = this.getFeed(classroomId)?.cursor ?? null;
    if (after === null) {
      return this.fetchLatestPage(classroomId);
    }
    const changes = await this.api.fetchPosts(classroomId, {after});
    changes.deletedPostIds.forEach(postId =>
      this.onPostDeleted(classroomId, postId),
    );
    // Read again, because other methods can change the feed and its cursor during the request.
    const feed = this.getFeed(classroomId);
    if (!feed || changes.hasMore) {
      return this.fetchLatestPage(classroomId);
    }
    return {
      ...feed,
      posts: mergePosts(feed.posts, changes),
      cursor: feed.cursor === after ? changes.cursor : feed.cursor,
    };
  }

  async fetchLatestPage(classroomId) {
    const {posts, cursor, olderCursor} = await this.api.fetchPosts(classroomId);
    return {posts, cursor, olderCursor};
  }

  async loadOlderPosts(classroomId) {
    const {cursor, olderCursor} = this.getFeed(classroomId);
    const page = await this.api.fetchPosts(classroomId, {before: olderCursor});
    const feed = this.getFeed(classroomId);
    if (feed?.olderCursor === olderCursor) {
      this.queryClient.setQueryData(getFeedKey(classroomId), {
        posts: mergePosts(feed.posts, page),
        // Polling resumes from before the request, in case a post of this page was deleted since.
        cursor,
        olderCursor: page.olderCursor,
      });
    }
  }

  addPost(post) {
    this.applyChanges(post.classroomId, {posts: [post]});
  }

  removePost({id, classroomId}) {
    this.applyChanges(classroomId, {deletedPostIds: [id]});
    this.onPostDeleted(classroomId, id);
  }

  applyChanges(classroomId, changes) {
    this.queryClient.setQueryData(
      getFeedKey(classroomId),
      feed => feed && {...feed, posts: mergePosts(feed.posts, changes)},
    );
  }

  updateAuthorNames(classroomId, members) {
    const feed = this.getFeed(classroomId);
    if (!feed) {
      return;
    }
    const posts = renameAuthors(
      feed.posts,
      new Map(members.map(member => [member.uid, member.displayName])),
    );
    // Setting unchanged data would clear the error of a failed poll.
    if (posts !== feed.posts) {
      this.queryClient.setQueryData(getFeedKey(classroomId), {...feed, posts});
    }
  }

  async removeAuthorPosts(uid) {
    await this.queryClient.cancelQueries(ALL_FEEDS);
    this.queryClient.setQueriesData(
      ALL_FEEDS,
      feed =>
        feed && {
          ...feed,
          posts: feed.posts.filter(post => post.authorUid !== uid),
        },
    );
  }

  // For what polling does not report: an unblocked author or the user's own new display name.
  expireFeeds() {
    this.queryClient.setQueriesData(
      ALL_FEEDS,
      feed => feed && {...feed, cursor: null, olderCursor: null},
    );
  }
}
