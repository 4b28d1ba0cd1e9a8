import {z} from 'zod';
import {ApiError} from '../api_error.js';
import {
  classroomParamsSchema,
  formatMember,
  memberSchema,
} from '../schemas/classrooms.js';
import {idParamSchema, noContentResponse} from '../schemas/shared.js';

function createOwnerCannotLeaveError() {
  return new ApiError(
    'owner_cannot_leave',
    'The owner cannot leave without deleting the classroom',
  );
}

export async function addMemberRoutes(app, {repositories: {memberships}}) {
  app.get(
    '/classrooms/:classroomId/members',
    {
      schema: {
        summary: 'List the members in the order in which they joined',
        params: classroomParamsSchema,
        response: {200: z.object({members: z.array(memberSchema)})},
      },
    },
    async ({params}) => {
      const members = await memberships.listMembers(params.classroomId);
      return {members: members.map(formatMember)};
    },
  );

  app.delete(
    '/classrooms/:classroomId/members/:uid',
    {
      config: {requiredRole: 'owner'},
      schema: {
        summary:
          'Remove a member, who then cannot rejoin with the current code',
        params: classroomParamsSchema.extend({uid: idParamSchema}),
        response: noContentResponse,
      },
    },
    async ({viewer, params}, reply) => {
      if (params.uid === viewer.account_id) {
        throw createOwnerCannotLeaveError();
      }
      await memberships.removeMember(params.classroomId, params.uid);
      reply.status(204);
    },
  );

  app.post(
    '/classrooms/:classroomId/leave',
    {
      schema: {
        summary: 'Leave a classroom',
        params: classroomParamsSchema,
        response: noContentResponse,
      },
    },
    async ({viewer, params}, reply) => {
      if (viewer.role === 'owner') {
        throw createOwnerCannotLeaveError();
      }
      await memberships.leaveClassroom(params.classroomId, viewer.account_id);
      reply.status(204);
    },
  );
}
