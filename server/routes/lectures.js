import {resolveLectureLink} from '../lectures/link_resolver.js';
import {lecturePageSchema, resolveQuerySchema} from '../schemas/lectures.js';

export async function addLectureRoutes(app, {lectureProvider, rateLimiters}) {
  app.get(
    '/lectures/resolve',
    {
      schema: {
        summary: 'Resolve a link to a video, or to one page of a playlist',
        querystring: resolveQuerySchema,
        response: {200: lecturePageSchema},
      },
    },
    async ({query, rateLimitAddress}) => {
      await rateLimiters.resolveByAddress.consumeAttempt(rateLimitAddress);
      const consumeQuota = () =>
        rateLimiters.providerQuotaByAddress.consumeAttempt(rateLimitAddress);
      return resolveLectureLink(lectureProvider, {...query, consumeQuota});
    },
  );
}
