import {FEED_PAGE_SIZE, MAX_CHANGES_PER_POLL} from '../../../server/feed.js';
import {describeApi, expectError} from '../../../test/server/api_suite.js';

describeApi('feed', api => {
  let owner, member, classroom;

  beforeEach(async () => {
    ({owner, member, classroom} = await api.createClassroomWithMember());
  });

  async function createPosts(postCount) {
    const posts = [];
    for (let index = 0; index < postCount; index++) {
      posts.push(await member.createPost(classroom, {text: `Post ${index}`}));
    }
    return posts;
  }

  function readChanges({cursor}) {
    return owner.readFeed(classroom, {after: cursor});
  }

  it('returns no change and the same cursor while idle', async () => {
    await createPosts(1);
    const feed = await owner.readFeed(classroom);

    expect(await readChanges(feed)).toEqual({...feed, posts: []});
  });

  it('returns only the posts created since the cursor', async () => {
    await createPosts(1);
    const feed = await owner.readFeed(classroom);

    const posts = await createPosts(2);

    expect((await readChanges(feed)).posts).toEqual(posts);
  });

  it('reports a deletion once', async () => {
    const [post] = await createPosts(2);
    const feed = await owner.readFeed(classroom);

    await member.fetchBody(`DELETE /posts/${post.id}`);

    const changes = await readChanges(feed);
    expect(changes).toMatchObject({posts: [], deletedPostIds: [post.id]});
    expect((await readChanges(changes)).deletedPostIds).toEqual([]);
  });

  it('omits a post that was created and deleted between two polls', async () => {
    const feed = await owner.readFeed(classroom);
    const [deletedPost, keptPost] = await createPosts(2);

    await member.fetchBody(`DELETE /posts/${deletedPost.id}`);

    expect((await readChanges(feed)).posts).toEqual([keptPost]);
  });

  it('splits a long backlog over polls without a gap or a repeat', async () => {
    const feed = await owner.readFeed(classroom);
    const posts = await createPosts(MAX_CHANGES_PER_POLL + 1);

    const first = await readChanges(feed);
    const second = await readChanges(first);

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.posts, ...second.posts]).toEqual(posts);
  });

  it('pages back through older posts while new ones arrive', async () => {
    const posts = await createPosts(FEED_PAGE_SIZE * 2);
    const latest = await owner.readFeed(classroom);
    await createPosts(1);

    const older = await owner.readFeed(classroom, {before: latest.olderCursor});

    expect([...older.posts, ...latest.posts]).toEqual(posts);
    expect(older.olderCursor).toBeNull();
  });

  it("omits another classroom's posts", async () => {
    await owner.createPost(await owner.createClassroom());
    const posts = await createPosts(1);

    expect((await readChanges({cursor: '0'})).posts).toEqual(posts);
  });

  it('treats an empty cursor as absent', async () => {
    await createPosts(1);

    expect(await readChanges({cursor: ''})).toEqual(
      await owner.readFeed(classroom),
    );
  });

  it('corrects a cursor that is ahead of a restored database', async () => {
    const feed = await readChanges({cursor: '999'});

    const posts = await createPosts(1);

    expect((await readChanges(feed)).posts).toEqual(posts);
  });

  it.each(['after=abc', 'after=-1', 'before=99999999999', 'after=1&before=2'])(
    'refuses the query %s',
    async query => {
      expectError(
        await owner.sendRequest(
          `GET /classrooms/${classroom.id}/posts?${query}`,
        ),
        400,
        'invalid_request',
      );
    },
  );
});
