import {createAuthorNamesQuery} from '../../../src/api/classroom_queries';
import {
  MAX_PERSISTED_CLASSROOMS,
  MAX_PERSISTED_POSTS,
} from '../../../src/api/query_persistence';
import {
  fillDraft,
  launchSignedInDevice,
  listFilePaths,
  pollFeed,
  pollPostTexts,
  readStoredText,
  restartDevice,
  sendPost,
  startClassroom,
} from '../../../test/classrooms';

let server, owner, member, classroom, classrooms;

beforeEach(async () => {
  ({server, owner, member, classroom} = await startClassroom());
  classrooms = member.store.classrooms;
});

async function sendPosts(postCount) {
  const texts = Array.from({length: postCount}, (_, index) => `Post ${index}`);
  for (const text of texts) {
    await sendPost(owner, classroom, {text});
  }
  return texts;
}

async function cacheImagePost() {
  const post = await sendPost(owner, classroom, {
    text: 'Cached post',
    imageCount: 1,
  });
  await pollFeed(member, classroom);
  await classrooms.media.loadAttachment(post, 0);
  return post;
}

describe('feed', () => {
  it('prepends the older page', async () => {
    const texts = await sendPosts(55);
    expect(await pollFeed(member, classroom)).toHaveLength(50);

    await classrooms.feeds.loadOlderPosts(classroom.id);

    expect(await pollPostTexts(member, classroom)).toEqual(texts);
  });

  it("orders the user's own post after one that it had not yet received", async () => {
    await pollFeed(member, classroom);
    await sendPost(owner, classroom, {text: 'First'});
    await sendPost(member, classroom, {text: 'Second'});

    expect(await pollPostTexts(member, classroom)).toEqual(['First', 'Second']);
  });

  it('deletes the downloaded media of a deleted post', async () => {
    await owner.store.classrooms.deletePost(await cacheImagePost());

    await pollFeed(member, classroom);

    expect(listFilePaths(member)).toEqual([]);
  });

  it('hides the cached posts of a blocked author', async () => {
    await classrooms.blockAuthor(await cacheImagePost());

    expect(await pollFeed(member, classroom)).toEqual([]);
  });

  it('shows the posts of an unblocked author again', async () => {
    const post = await cacheImagePost();
    await classrooms.blockAuthor(post);

    await classrooms.unblockUser(post.authorUid);

    expect(await pollPostTexts(member, classroom)).toEqual(['Cached post']);
  });

  it("shows the user's new display name on their earlier posts", async () => {
    await sendPost(member, classroom, {text: 'Hello'});
    await pollFeed(member, classroom);

    await member.store.account.setDisplayName(' New  name ');

    expect(await pollFeed(member, classroom)).toMatchObject([
      {authorName: 'New name'},
    ]);
  });
});

describe("another member's new display name", () => {
  beforeEach(async () => {
    await sendPost(owner, classroom, {text: 'Hello'});
    await pollFeed(member, classroom);
    await owner.store.account.setDisplayName('New name');
  });

  it.each([
    ['their next post', () => sendPost(owner, classroom, {text: 'Again'})],
    [
      'the member list',
      () =>
        classrooms.query_client.fetchQuery(
          createAuthorNamesQuery(classrooms.api, classroom.id),
        ),
    ],
  ])('reaches a loaded post with %s', async (_title, revealName) => {
    await revealName();

    const [earlierPost] = await pollFeed(member, classroom);
    expect(earlierPost.authorName).toBe('New name');
  });
});

describe('persisted cache', () => {
  it('holds only the latest posts of a feed', async () => {
    const texts = await sendPosts(MAX_PERSISTED_POSTS + 2);
    await pollFeed(member, classroom);
    await classrooms.feeds.loadOlderPosts(classroom.id);

    const {store} = await restartDevice(member);

    const {posts} = store.classrooms.feeds.getFeed(classroom.id);
    expect(posts.map(post => post.text)).toEqual(texts.slice(2));
  });

  it('holds a limited number of feeds', async () => {
    for (let index = 0; index <= MAX_PERSISTED_CLASSROOMS; index++) {
      await pollFeed(
        member,
        await classrooms.createClassroom(`Group ${index}`),
      );
    }

    const {store} = await restartDevice(member);

    expect(
      store.classrooms.query_client.getQueriesData({queryKey: ['feed']}),
    ).toHaveLength(MAX_PERSISTED_CLASSROOMS);
  });

  it('is not written by an idle poll', async () => {
    await cacheImagePost();
    const setItem = jest.spyOn(member.services.keyValueStorage, 'setItem');

    await pollFeed(member, classroom);

    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('membership', () => {
  it.each([
    ['a poll', () => pollFeed(member, classroom)],
    ['the classroom list', () => classrooms.fetchClassrooms()],
    ['a post', () => sendPost(member, classroom, {text: 'Unsent draft'})],
  ])(
    "drops a removed member's copy of the classroom when %s reveals the removal",
    async (_title, sendRequest) => {
      await cacheImagePost();
      await fillDraft(member, classroom, {text: 'Unsent draft', imageCount: 1});
      await owner.store.classrooms.removeMember(
        classroom.id,
        member.store.account.uid,
      );

      await Promise.allSettled([sendRequest()]);
      await new Promise(setImmediate);

      expect(await readStoredText(member)).not.toMatch(
        /Physics|Cached post|Unsent draft/,
      );
      expect(listFilePaths(member)).toEqual([]);
    },
  );

  it('creates one classroom when the user retries after the list failed to load', async () => {
    const {store} = await launchSignedInDevice(server, 'C');
    await server.failRequests({method: 'GET', path: '/classrooms', count: 1});
    await Promise.allSettled([store.classrooms.createClassroom('Optics')]);

    await store.classrooms.createClassroom('Optics');

    expect(await store.classrooms.fetchClassrooms()).toHaveLength(1);
  });

  it('accepts an invite code in lower case with spaces', async () => {
    await classrooms.leaveClassroom(classroom.id);

    await classrooms.joinClassroom(
      [...classroom.inviteCode.toLowerCase()].join(' '),
    );

    expect(classrooms.getCachedClassrooms()).toMatchObject([{name: 'Physics'}]);
  });

  it('refuses the previous code after the owner regenerates it', async () => {
    await owner.store.classrooms.regenerateInviteCode(classroom.id);

    await expect(
      classrooms.joinClassroom(classroom.inviteCode),
    ).rejects.toMatchObject({code: 'invite_code_not_found'});
  });
});
