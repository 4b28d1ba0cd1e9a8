import {createApiClient, signUpUser} from '../../test/server/api_client.js';
import {describeWithPostgres} from '../../test/server/api_suite.js';
import {prepareDeployment} from '../../test/server/deployment.js';

const WRITER_COUNT = 20;
const OUTAGE_COUNT = 3;

function createWriters(servers, classroom) {
  return Promise.all(
    Array.from({length: WRITER_COUNT}, async (_, index) => {
      const writer = await signUpUser(servers[index % servers.length].baseUrl);
      await writer.joinClassroom(classroom);
      return writer;
    }),
  );
}

// Each writer calls `createPost(writer, index)` in sequence. Returns the ids of all posts.
async function runWriters(writers, postsPerWriter, createPost) {
  const postIds = [];
  await Promise.all(
    writers.map(async writer => {
      for (let index = 0; index < postsPerWriter; index++) {
        postIds.push((await createPost(writer, index)).id);
      }
    }),
  );
  return postIds;
}

// Polls through each client in turn, until a poll that began after `writingPromise` settled is complete.
async function pollPostIds(clients, classroom, writingPromise) {
  let isWriting = true;
  Promise.allSettled([writingPromise]).then(() => {
    isWriting = false;
  });
  const postIds = [];
  let cursor = '0';
  for (let pollIndex = 0; ; pollIndex++) {
    const wasWriting = isWriting;
    const changes = await clients[pollIndex % clients.length].readFeed(
      classroom,
      {after: cursor},
    );
    postIds.push(...changes.posts.map(post => post.id));
    cursor = changes.cursor;
    if (!wasWriting && !changes.hasMore) {
      return postIds;
    }
  }
}

describeWithPostgres('20 concurrent writers', () => {
  const deployment = prepareDeployment();

  it('show a polling reader all 1,000 posts exactly once across two server processes', async () => {
    const servers = await Promise.all([
      deployment.startServer(),
      deployment.startServer(),
    ]);
    const reader = await signUpUser(servers[0].baseUrl);
    const readerClients = servers.map(({baseUrl}) =>
      createApiClient(baseUrl, reader),
    );
    const classroom = await reader.createClassroom();
    const writers = await createWriters(servers, classroom);

    const writingPromise = runWriters(writers, 50, writer =>
      writer.createPost(classroom),
    );
    const seenIds = await pollPostIds(readerClients, classroom, writingPromise);

    expect(seenIds).toHaveLength(1000);
    expect(seenIds.sort()).toEqual((await writingPromise).sort());
  });

  it('lose no acknowledged post while the server loses its database connections', async () => {
    const server = await deployment.startServer();
    const reader = await signUpUser(server.baseUrl);
    const classroom = await reader.createClassroom();
    const writers = await createWriters([server], classroom);
    let failureCount = 0;

    async function createPostWithRetry(writer, index) {
      const {status, body} = await writer.sendRequest(
        `POST /classrooms/${classroom.id}/posts`,
        {text: 'Hello'},
        {'idempotency-key': `post-${index}`},
      );
      if (status === 500) {
        failureCount += 1;
        return createPostWithRetry(writer, index);
      }
      return body;
    }

    // The lock keeps a query pending, so each call fails at least one request.
    async function createPostDuringOutage(writer, index) {
      const {database} = deployment;
      const releaseLock = await database.lockClassrooms();
      const postPromise = createPostWithRetry(writer, index);
      await database.waitForBlockedQueries(1);
      await database.terminateServerConnections();
      await releaseLock();
      return postPromise;
    }

    const acknowledgedIds = await runWriters(writers, 20, (writer, index) =>
      writer === writers[0] && index < OUTAGE_COUNT
        ? createPostDuringOutage(writer, index)
        : createPostWithRetry(writer, index),
    );

    expect(failureCount).toBeGreaterThanOrEqual(OUTAGE_COUNT);
    expect((await pollPostIds([reader], classroom)).sort()).toEqual(
      acknowledgedIds.sort(),
    );
  });
});
