import {
  createClassroomSchema,
  joinClassroomSchema,
} from '@scrawlback/common/input_rules.js';
import {z} from 'zod';
import {ApiError} from '../api_error.js';
import {createInviteCode} from '../auth/secrets.js';
import {purgeDeletedMedia} from '../media/media_files.js';
import {
  classroomParamsSchema,
  classroomSchema,
  formatClassroom,
} from '../schemas/classrooms.js';
import {noContentResponse} from '../schemas/shared.js';

export async function addClassroomRoutes(app, services) {
  const {rateLimiters} = services;
  const {classrooms, memberships} = services.repositories;

  async function readClassroom(classroomId, viewer) {
    const classroom = await classrooms.findById(classroomId);
    if (!classroom) {
      throw new ApiError(
        'classroom_not_found',
        `Classroom ${classroomId} was deleted`,
      );
    }
    return formatClassroom(classroom, viewer);
  }

  app.get(
    '/classrooms',
    {
      schema: {
        summary: "List the account's classrooms, most recently joined first",
        response: {200: z.object({classrooms: z.array(classroomSchema)})},
      },
    },
    async ({viewer}) => {
      const records = await classrooms.listByMember(viewer.account_id);
      return {
        classrooms: records.map(record => formatClassroom(record, viewer)),
      };
    },
  );

  app.post(
    '/classrooms',
    {
      schema: {
        summary: 'Create a classroom',
        body: createClassroomSchema,
        response: {201: classroomSchema},
      },
    },
    async ({viewer, body}, reply) => {
      const classroomId = await classrooms.createClassroom({
        name: body.name,
        ownerId: viewer.account_id,
        createInviteCode,
      });
      reply.status(201);
      return readClassroom(classroomId, viewer);
    },
  );

  app.post(
    '/classrooms/join',
    {
      schema: {
        summary: 'Join a classroom with its invite code',
        body: joinClassroomSchema,
        response: {200: classroomSchema},
      },
    },
    async ({viewer, body, rateLimitAddress}) => {
      await rateLimiters.joinByAccount.consumeAttempt(viewer.account_id);
      await rateLimiters.joinByAddress.consumeAttempt(rateLimitAddress);
      const result = await memberships.joinByInviteCode(
        body.code,
        viewer.account_id,
      );
      if (!result) {
        throw new ApiError(
          'invite_code_not_found',
          'body.code matches no classroom',
          {field: 'code'},
        );
      }
      if (result.was_removed) {
        throw new ApiError(
          'removed_from_classroom',
          'A removed member needs a regenerated invite code',
          {field: 'code'},
        );
      }
      return readClassroom(result.classroom_id, viewer);
    },
  );

  app.get(
    '/classrooms/:classroomId',
    {
      schema: {
        summary: 'Read a classroom',
        params: classroomParamsSchema,
        response: {200: classroomSchema},
      },
    },
    ({viewer, params}) => readClassroom(params.classroomId, viewer),
  );

  app.delete(
    '/classrooms/:classroomId',
    {
      config: {requiredRole: 'owner'},
      schema: {
        summary: 'Delete a classroom with its posts and their media',
        params: classroomParamsSchema,
        response: noContentResponse,
      },
    },
    async ({params, log}, reply) => {
      await classrooms.deleteClassroom(params.classroomId);
      await purgeDeletedMedia(services, log);
      reply.status(204);
    },
  );

  app.post(
    '/classrooms/:classroomId/invite/regenerate',
    {
      config: {requiredRole: 'owner'},
      schema: {
        summary: 'Replace the invite code',
        params: classroomParamsSchema,
        response: {200: classroomSchema},
      },
    },
    async ({viewer, params}) => {
      await classrooms.replaceInviteCode(params.classroomId, createInviteCode);
      return readClassroom(params.classroomId, viewer);
    },
  );
}
