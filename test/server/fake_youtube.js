import Fastify from 'fastify';

export const FAKE_YOUTUBE_KEY = 'test-youtube-key';

function createErrorBody(status, reason) {
  const message = `Request failed: ${reason}`;
  return {
    error: {
      code: status,
      message,
      errors: [{message, domain: 'youtube', reason}],
    },
  };
}

// A local HTTP server with the response shapes of the YouTube Data API v3 and of oEmbed.
// `videos` maps an id to {title, duration}, and `playlists` maps an id to {title, videoIds}.
// A test can set `failure` to {status, reason}, {status, body} or {isTimeout: true}.
export async function startFakeYouTube({videos = {}, playlists = {}}) {
  const app = Fastify({forceCloseConnections: true});
  const youTube = {requests: [], failure: null, close: () => app.close()};

  app.addHook('onRequest', (request, reply, done) => {
    youTube.requests.push({
      path: request.routeOptions.url,
      query: {...request.query},
    });
    const isAuthorized =
      request.routeOptions.url === '/oembed' ||
      request.query.key === FAKE_YOUTUBE_KEY;
    const failure = isAuthorized
      ? youTube.failure
      : {status: 400, reason: 'badRequest'};
    if (!failure) {
      done();
    } else if (!failure.isTimeout) {
      reply
        .status(failure.status)
        .send(failure.body ?? createErrorBody(failure.status, failure.reason));
    }
  });

  app.get('/videos', async ({query}) => ({
    kind: 'youtube#videoListResponse',
    // The API promises no order, and lists each video once.
    items: [...new Set(query.id.split(','))]
      .reverse()
      .filter(id => id in videos)
      .map(id => ({
        id,
        snippet: {title: videos[id].title},
        contentDetails: {duration: videos[id].duration},
      })),
  }));

  app.get('/playlists', async ({query: {id}}) => ({
    kind: 'youtube#playlistListResponse',
    items: id in playlists ? [{id, snippet: {title: playlists[id].title}}] : [],
  }));

  app.get('/playlistItems', async ({query}, reply) => {
    if (!(query.playlistId in playlists)) {
      return reply.status(404).send(createErrorBody(404, 'playlistNotFound'));
    }
    const {videoIds} = playlists[query.playlistId];
    const startIndex = Number(query.pageToken?.replace('EAAa', '') ?? 0);
    const endIndex = startIndex + Math.min(Number(query.maxResults ?? 5), 50);
    return {
      kind: 'youtube#playlistItemListResponse',
      nextPageToken: endIndex < videoIds.length ? `EAAa${endIndex}` : undefined,
      items: videoIds
        .slice(startIndex, endIndex)
        .map(videoId => ({contentDetails: {videoId}})),
      pageInfo: {
        totalResults: videoIds.length,
        resultsPerPage: endIndex - startIndex,
      },
    };
  });

  app.get('/oembed', async ({query}, reply) => {
    const video = videos[new URL(query.url).searchParams.get('v')];
    return video
      ? {type: 'video', title: video.title}
      : reply.status(404).send('Not Found');
  });

  youTube.url = await app.listen({host: '127.0.0.1', port: 0});
  return youTube;
}
