import {
  MAX_ATTACHMENTS_PER_POST,
  MAX_POST_TEXT_LENGTH,
} from '@scrawlback/common/limits.js';
import {createFakeKeyValueStorage} from '../../dev/fakes/storage';
import {createQueryClient} from '../../src/api/classroom_queries';
import {
  MAX_PERSISTED_CLASSROOMS,
  MAX_PERSISTED_POSTS,
  persistQueries,
  restoreQueries,
} from '../../src/api/query_persistence';

const MEGABYTE = 1024 * 1024;
const UID = 'account';
const LARGEST_POST = {
  text: '😀'.repeat(MAX_POST_TEXT_LENGTH),
  attachments: Array(MAX_ATTACHMENTS_PER_POST).fill({
    fileName: '😀'.repeat(120),
  }),
};

let queryClient, storage;

beforeEach(() => {
  queryClient = createQueryClient();
  storage = createFakeKeyValueStorage();
  persistQueries({queryClient, storage, uid: UID});
});

function createFeed(post) {
  return {
    posts: Array.from({length: MAX_PERSISTED_POSTS}, (_, index) => ({
      ...post,
      sequence: index + 1,
    })),
  };
}

function createMembers(memberCount) {
  return Array(memberCount).fill({displayName: '名'.repeat(40)});
}

async function restoreData(queryKey) {
  const restoredClient = createQueryClient();
  await restoreQueries({queryClient: restoredClient, storage, uid: UID});
  return restoredClient.getQueryData(queryKey);
}

it("leaves 2 MB of Android's 6 MB free when every feed holds the largest posts", async () => {
  for (let index = 0; index < MAX_PERSISTED_CLASSROOMS; index++) {
    queryClient.setQueryData(['feed', index], createFeed(LARGEST_POST));
    queryClient.setQueryData(['members', index], createMembers(1000));
  }

  const values = await Promise.all(
    (await storage.getAllKeys()).map(storage.getItem),
  );
  expect(Buffer.byteLength(values.join(''))).toBeLessThan(4 * MEGABYTE);
});

it('keeps the latest posts of a feed that is too large', async () => {
  const feed = createFeed(LARGEST_POST);

  queryClient.setQueryData(['feed', 0], feed);

  const {posts} = await restoreData(['feed', 0]);
  expect(posts.length).toBeLessThan(MAX_PERSISTED_POSTS);
  expect(posts).toEqual(feed.posts.slice(-posts.length));
});

it('keeps a whole page of the longest posts in ASCII', async () => {
  const feed = createFeed({text: 'a'.repeat(MAX_POST_TEXT_LENGTH)});

  queryClient.setQueryData(['feed', 0], feed);

  expect(await restoreData(['feed', 0])).toMatchObject(feed);
});

it("drops a list that has outgrown Android's 2 MB row", async () => {
  queryClient.setQueryData(['members', 0], createMembers(1));

  queryClient.setQueryData(['members', 0], createMembers(20000));

  expect(await storage.getAllKeys()).toEqual([]);
});
