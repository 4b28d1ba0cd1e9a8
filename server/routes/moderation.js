import {z} from 'zod';
import {ApiError} from '../api_error.js';
import {authorizePostAccess} from '../auth/access_control.js';
import {formatUser, userSchema} from '../schemas/accounts.js';
import {classroomParamsSchema} from '../schemas/classrooms.js';
import {
  formatReport,
  postParamsSchema,
  reportSchema,
} from '../schemas/posts.js';
import {idParamSchema, noContentResponse} from '../schemas/shared.js';

const MAX_LISTED_REPORTS = 200;

const userParamsSchema = z.object({uid: idParamSchema});

export async function addModerationRoutes(app, {repositories}) {
  const {accounts, moderation, posts} = repositories;

  app.post(
    '/posts/:postId/report',
    {
      schema: {
        summary: "Report a post to the classroom's owner",
        params: postParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await authorizePostAccess(posts, request, 'member');
      await moderation.reportPost(
        request.params.postId,
        request.viewer.account_id,
      );
      reply.status(204);
    },
  );

  app.get(
    '/classrooms/:classroomId/reports',
    {
      config: {requiredRole: 'owner'},
      schema: {
        summary: 'List the reported posts, most recently reported first',
        params: classroomParamsSchema,
        response: {200: z.object({reports: z.array(reportSchema)})},
      },
    },
    async ({params}) => {
      const reportedPosts = await moderation.listReportedPosts(
        params.classroomId,
        MAX_LISTED_REPORTS,
      );
      return {reports: reportedPosts.map(formatReport)};
    },
  );

  app.delete(
    '/posts/:postId/reports',
    {
      schema: {
        summary: "Dismiss a post's reports and keep the post",
        params: postParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await authorizePostAccess(posts, request, 'owner');
      await moderation.dismissReports(request.params.postId);
      reply.status(204);
    },
  );

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'List the users that the account has blocked',
        response: {200: z.object({users: z.array(userSchema)})},
      },
    },
    async ({viewer}) => {
      const blockedAccounts = await moderation.listBlockedAccounts(
        viewer.account_id,
      );
      return {users: blockedAccounts.map(formatUser)};
    },
  );

  app.put(
    '/blocks/:uid',
    {
      schema: {
        summary: "Omit a user's posts from the account's feeds",
        params: userParamsSchema,
        response: noContentResponse,
      },
    },
    async ({viewer, params}, reply) => {
      if (params.uid === viewer.account_id) {
        throw new ApiError(
          'invalid_request',
          "params.uid must not be the account's own uid",
        );
      }
      if (!(await accounts.findById(params.uid))) {
        throw new ApiError('not_found', `No account has the uid ${params.uid}`);
      }
      await moderation.blockAccount(viewer.account_id, params.uid);
      reply.status(204);
    },
  );

  app.delete(
    '/blocks/:uid',
    {
      schema: {
        summary: 'Unblock a user',
        params: userParamsSchema,
        response: noContentResponse,
      },
    },
    async ({viewer, params}, reply) => {
      await moderation.unblockAccount(viewer.account_id, params.uid);
      reply.status(204);
    },
  );
}
