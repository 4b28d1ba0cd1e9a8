import {
  buildPlaylistUrl,
  buildVideoUrl,
} from '@scrawlback/common/lecture_link.js';
import {createMemoryStore} from '../../dev/server/api/memory/store.js';
import {buildApp} from '../../server/app.js';
import {cacheLectureProvider} from '../../server/lectures/provider_cache.js';
import {createYouTubeClient} from '../../server/lectures/youtube_client.js';
import {RATE_LIMITS} from '../../server/rate_limits.js';
import {expectError} from '../../test/server/api_suite.js';
import {
  FAKE_YOUTUBE_KEY,
  startFakeYouTube,
} from '../../test/server/fake_youtube.js';

const VIDEO_ID = 'Lec01_abc-9';
const VIDEO_URL = buildVideoUrl(VIDEO_ID);
const PLAYLIST_URL = buildPlaylistUrl('PLcourse');

describe('GET /lectures/resolve on the YouTube Data API', () => {
  let videos, playlists, youTube, store, app;

  function buildYouTubeApp(clientOptions) {
    const client = createYouTubeClient({
      apiKey: FAKE_YOUTUBE_KEY,
      apiUrl: youTube.url,
      timeoutMs: 60_000,
      ...clientOptions,
    });
    return buildApp({
      ...store,
      lectureProvider: cacheLectureProvider(client),
    });
  }

  beforeEach(async () => {
    videos = {[VIDEO_ID]: {title: 'Vectors', duration: 'PT30M20S'}};
    playlists = {};
    youTube = await startFakeYouTube({videos, playlists});
    store = createMemoryStore();
    app = buildYouTubeApp();
  });

  afterEach(() => youTube.close());

  // Returns the ids of the available videos.
  function addPlaylist(entryCount, unavailableIndexes = []) {
    const videoIds = Array.from({length: entryCount}, (_, index) =>
      String(index).padStart(11, 'v'),
    );
    const availableIds = videoIds.filter(
      (id, index) => !unavailableIndexes.includes(index),
    );
    for (const id of availableIds) {
      videos[id] = {title: id, duration: 'PT1H'};
    }
    playlists.PLcourse = {title: 'Algebra', videoIds};
    return availableIds;
  }

  async function resolveLink(url, cursor = '') {
    const response = await app.inject({
      url: '/lectures/resolve',
      query: {url, cursor},
    });
    return {status: response.statusCode, body: response.json()};
  }

  async function resolveAllPages() {
    const pages = [(await resolveLink(PLAYLIST_URL)).body];
    while (pages.at(-1).nextCursor) {
      pages.push(
        (await resolveLink(PLAYLIST_URL, pages.at(-1).nextCursor)).body,
      );
    }
    return pages;
  }

  function getVideoIds(pages) {
    return pages
      .flatMap(page => page.videos)
      .map(video => video.providerVideoId);
  }

  it('resolves a video', async () => {
    expect((await resolveLink(VIDEO_URL)).body).toEqual({
      kind: 'video',
      sourceId: VIDEO_ID,
      title: 'Vectors',
      videos: [
        {providerVideoId: VIDEO_ID, title: 'Vectors', durationSec: 1820},
      ],
      skipped: 0,
      totalCount: 1,
      isTruncated: false,
      nextCursor: null,
    });
  });

  it.each([
    ['PT59S', 59],
    ['PT1H9S', 3609],
    ['P1DT2H3M4S', 93784],
    ['P0D', null],
    ['PT0S', null],
    [undefined, null],
  ])('converts the duration %s to %s', async (duration, durationSec) => {
    videos[VIDEO_ID].duration = duration;

    expect((await resolveLink(VIDEO_URL)).body.videos).toMatchObject([
      {durationSec},
    ]);
  });

  it('returns a playlist in order, in pages of 50', async () => {
    const videoIds = addPlaylist(120);

    const pages = await resolveAllPages();

    expect(pages.map(page => page.videos.length)).toEqual([50, 50, 20]);
    expect(getVideoIds(pages)).toEqual(videoIds);
  });

  it('resolves a link with both ids to the playlist', async () => {
    addPlaylist(120);

    const {body} = await resolveLink(`${VIDEO_URL}&list=PLcourse`);

    expect(body).toMatchObject({
      kind: 'playlist',
      sourceId: 'PLcourse',
      title: 'Algebra',
      totalCount: 120,
    });
  });

  it('counts private and deleted entries as skipped', async () => {
    const videoIds = addPlaylist(60, [0, 7, 59]);

    const pages = await resolveAllPages();

    expect(pages.map(page => page.skipped)).toEqual([2, 1]);
    expect(getVideoIds(pages)).toEqual(videoIds);
  });

  it('returns the first 500 videos of 730, and says so on every page', async () => {
    const videoIds = addPlaylist(730);

    const pages = await resolveAllPages();

    expect(getVideoIds(pages)).toEqual(videoIds.slice(0, 500));
    expect(pages).toMatchObject(
      Array(10).fill({totalCount: 730, isTruncated: true}),
    );
  });

  it('does not count skipped entries towards the cap', async () => {
    const videoIds = addPlaylist(510, [3, 4, 5]);

    const pages = await resolveAllPages();

    expect(getVideoIds(pages)).toEqual(videoIds.slice(0, 500));
    expect(pages.at(-1).isTruncated).toBe(true);
  });

  it('does not call a playlist of exactly 500 available videos truncated', async () => {
    addPlaylist(502, [0, 1]);

    expect((await resolveAllPages()).at(-1).isTruncated).toBe(false);
  });

  it('resolves an empty playlist', async () => {
    addPlaylist(0);

    expect(await resolveAllPages()).toMatchObject([
      {videos: [], totalCount: 0},
    ]);
  });

  it('answers an unsupported link with 422 and requests nothing', async () => {
    expectError(
      await resolveLink(`${youTube.url}/watch?v=${VIDEO_ID}`),
      422,
      'unsupported_link',
    );
    expect(youTube.requests).toEqual([]);
  });

  it.each([buildVideoUrl('unknownVid0'), PLAYLIST_URL])(
    'answers the unknown %s with 404',
    async url => {
      expectError(await resolveLink(url), 404, 'lecture_not_found');
    },
  );

  it.each(['text', '500.EAAa500'])('refuses the cursor %s', async cursor => {
    expectError(
      await resolveLink(PLAYLIST_URL, cursor),
      400,
      'invalid_request',
    );
  });

  it.each([
    [
      {status: 403, reason: 'playlistItemsNotAccessible'},
      403,
      'lecture_private',
    ],
    [{status: 403, reason: 'quotaExceeded'}, 503, 'provider_quota_exceeded'],
    [
      {status: 400, reason: 'playlistOperationUnsupported'},
      422,
      'unsupported_link',
    ],
    [{status: 400, reason: 'invalidPageToken'}, 400, 'invalid_request'],
    [{status: 500, reason: 'backendError'}, 502, 'provider_unavailable'],
    [
      {status: 502, body: '<html>Bad Gateway</html>'},
      502,
      'provider_unavailable',
    ],
  ])('answers the failure %j with %i %s', async (failure, status, code) => {
    youTube.failure = failure;

    expectError(await resolveLink(PLAYLIST_URL), status, code);
  });

  it('answers a timeout with 504', async () => {
    app = buildYouTubeApp({timeoutMs: 20});
    youTube.failure = {isTimeout: true};

    expectError(await resolveLink(VIDEO_URL), 504, 'provider_timeout');
  });

  it('reports a rejected key without revealing it', async () => {
    app = buildYouTubeApp({apiKey: 'rejected-key'});

    const response = await resolveLink(VIDEO_URL);

    expectError(response, 502, 'provider_unavailable');
    expect(response.body.message).not.toContain('rejected-key');
  });

  it('spends the quota of one import on concurrent and repeated imports', async () => {
    addPlaylist(120);

    await Promise.all([resolveAllPages(), resolveAllPages()]);
    await resolveAllPages();

    expect(youTube.requests).toHaveLength(1 + 3 * 2);
  });

  it('does not cache a failure', async () => {
    youTube.failure = {status: 500, reason: 'backendError'};
    await resolveLink(VIDEO_URL);
    youTube.failure = null;

    expect((await resolveLink(VIDEO_URL)).status).toBe(200);
  });

  describe("an address's daily share of the quota", () => {
    const CLIENT_ADDRESS = '127.0.0.1';
    const UNIT_LIMIT = RATE_LIMITS.providerQuotaByAddress.points;

    async function consumeUnits(address, unitCount) {
      for (let index = 0; index < unitCount; index++) {
        await store.rateLimiters.providerQuotaByAddress.consumeAttempt(address);
      }
    }

    it('stops the calls to YouTube at its last unit', async () => {
      addPlaylist(3);
      await consumeUnits(CLIENT_ADDRESS, UNIT_LIMIT - 2);

      const response = await resolveLink(PLAYLIST_URL);

      expectError(response, 503, 'provider_quota_exceeded');
      expect(youTube.requests).toHaveLength(2);
    });

    it('does not apply to a cached answer', async () => {
      await consumeUnits(CLIENT_ADDRESS, UNIT_LIMIT - 1);
      await resolveLink(VIDEO_URL);

      expect((await resolveLink(VIDEO_URL)).status).toBe(200);
    });

    it("is independent of another address's share", async () => {
      await consumeUnits('192.0.2.1', UNIT_LIMIT);

      expect((await resolveLink(VIDEO_URL)).status).toBe(200);
    });
  });
});
