import {
  buildPlaylistUrl,
  buildVideoUrl,
  isVideoId,
} from '@scrawlback/common/lecture_link.js';
import {createDevApi} from '../../../dev/server/api/index.js';
import {describeWithPostgres} from '../../../test/server/api_suite.js';
import {prepareDeployment} from '../../../test/server/deployment.js';
import {
  FAKE_YOUTUBE_KEY,
  startFakeYouTube,
} from '../../../test/server/fake_youtube.js';

// Jest cannot load node-pg-migrate, so the PostgreSQL test migrates its database beforehand.
jest.mock('../../../server/postgres/migration_runner.js', () => ({
  migrateDatabase: jest.fn(),
}));

const VIDEO_ID = 'Lec01_abc-9';

describe('the development API', () => {
  let youTube, devApi, timeoutController;

  beforeEach(async () => {
    // A request times out only when timeoutController aborts, however slow the machine is.
    timeoutController = new AbortController();
    jest
      .spyOn(AbortSignal, 'timeout')
      .mockReturnValue(timeoutController.signal);
    youTube = await startFakeYouTube({
      videos: {[VIDEO_ID]: {title: 'Vectors', duration: 'PT1M'}},
    });
    devApi = await createDevApi({
      OEMBED_URL: `${youTube.url}/oembed`,
      LOG_LEVEL: 'silent',
    });
  });

  afterEach(() => {
    jest.restoreAllMocks();
    return youTube.close();
  });

  async function resolveLink(url) {
    return (
      await devApi.app.inject({url: '/lectures/resolve', query: {url}})
    ).json();
  }

  it('serves 12 sample lectures without a key or a request', async () => {
    const {videos} = await resolveLink(devApi.samplePlaylistUrl);

    expect(
      videos.filter(video => isVideoId(video.providerVideoId)),
    ).toHaveLength(12);
    expect(youTube.requests).toEqual([]);
  });

  it("takes another video's title from oEmbed", async () => {
    expect((await resolveLink(buildVideoUrl(VIDEO_ID))).videos).toEqual([
      {providerVideoId: VIDEO_ID, title: 'Vectors', durationSec: null},
    ]);
  });

  it('gives a generic title when the oEmbed request times out', async () => {
    timeoutController.abort();

    expect((await resolveLink(buildVideoUrl(VIDEO_ID))).title).toBe(
      `YouTube video ${VIDEO_ID}`,
    );
  });

  it('says that another playlist needs a key', async () => {
    expect((await resolveLink(buildPlaylistUrl('PLother'))).message).toContain(
      'YOUTUBE_API_KEY',
    );
  });

  it('uses the Data API when it has a key', async () => {
    devApi = await createDevApi({
      YOUTUBE_API_KEY: FAKE_YOUTUBE_KEY,
      YOUTUBE_API_URL: youTube.url,
    });

    expect((await resolveLink(buildVideoUrl(VIDEO_ID))).videos).toMatchObject([
      {durationSec: 60},
    ]);
  });

  it('accepts its test logins', async () => {
    const responses = await Promise.all(
      devApi.testLogins.map(body =>
        devApi.app.inject({method: 'POST', url: '/auth/login', body}),
      ),
    );

    expect(responses.map(response => response.statusCode)).toEqual([200, 200]);
  });
});

describeWithPostgres('the development API with DATABASE_URL', () => {
  const deployment = prepareDeployment();

  async function readStoreNameAndUid() {
    const {app, storeName, testLogins} = await createDevApi(
      deployment.environment,
    );
    const response = await app.inject({
      method: 'POST',
      url: '/auth/login',
      body: testLogins[0],
    });
    await app.close();
    return {storeName, uid: response.json().account.uid};
  }

  it('keeps its accounts in PostgreSQL across a restart', async () => {
    await deployment.database.applyMigrations();
    const {uid} = await readStoreNameAndUid();

    expect(await readStoreNameAndUid()).toEqual({storeName: 'PostgreSQL', uid});
  });
});
