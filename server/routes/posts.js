import {ApiError} from '../api_error.js';
import {authorizePostAccess} from '../auth/access_control.js';
import {readFeed} from '../feed.js';
import {purgeDeletedMedia} from '../media/media_files.js';
import {classroomParamsSchema} from '../schemas/classrooms.js';
import {
  createPostBodySchema,
  createPostHeadersSchema,
  feedQuerySchema,
  feedSchema,
  formatFeed,
  formatPost,
  postParamsSchema,
  postSchema,
} from '../schemas/posts.js';
import {noContentResponse} from '../schemas/shared.js';

const MESSAGE_BY_ERROR_CODE = {
  not_a_member: 'The membership ended before the post was stored',
  post_deleted: 'The post created with this Idempotency-Key has been deleted',
  attachment_invalid:
    'Each attachment must be a distinct upload of this account that is neither attached nor expired',
};

export async function addPostRoutes(app, services) {
  const {posts} = services.repositories;

  app.get(
    '/classrooms/:classroomId/posts',
    {
      // Each open feed polls every 3 s, which would flood the request log.
      logLevel: 'warn',
      schema: {
        summary:
          'Read the latest posts, older posts, or the changes since a cursor',
        params: classroomParamsSchema,
        querystring: feedQuerySchema,
        response: {200: feedSchema},
      },
    },
    async ({viewer, params: {classroomId}, query: {after, before}}) =>
      formatFeed(await readFeed(posts, {classroomId, viewer, after, before})),
  );

  app.post(
    '/classrooms/:classroomId/posts',
    {
      schema: {
        summary:
          'Create a post, or return the one that has this idempotency key',
        params: classroomParamsSchema,
        headers: createPostHeadersSchema,
        body: createPostBodySchema,
        response: {201: postSchema},
      },
    },
    async ({viewer, params, headers, body}, reply) => {
      const {post, errorCode} = await posts.createPost({
        classroomId: params.classroomId,
        authorId: viewer.account_id,
        text: body.text,
        mediaIds: body.attachments.map(attachment => attachment.mediaId),
        idempotencyKey: headers['idempotency-key'] ?? null,
      });
      if (errorCode) {
        throw new ApiError(errorCode, MESSAGE_BY_ERROR_CODE[errorCode]);
      }
      reply.status(201);
      return formatPost(post);
    },
  );

  app.delete(
    '/posts/:postId',
    {
      schema: {
        summary:
          "Delete a post with its media, as its author or the classroom's owner",
        params: postParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      const access = await authorizePostAccess(posts, request, 'member');
      const isAuthor = access.author_id === request.viewer.account_id;
      if (!isAuthor && access.role !== 'owner') {
        throw new ApiError(
          'forbidden',
          'Only the author or the owner can delete a post',
        );
      }
      await posts.deletePost(access.classroom_id, request.params.postId);
      await purgeDeletedMedia(services, request.log);
      reply.status(204);
    },
  );
}
