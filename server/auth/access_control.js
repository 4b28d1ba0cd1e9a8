import {ApiError} from '../api_error.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

// `role` is the viewer's role in a classroom, or null for a non-member.
export function assertRole(role, requiredRole) {
  if (role === null) {
    throw new ApiError(
      'not_a_member',
      'The account is not a member of this classroom',
    );
  }
  if (requiredRole === 'owner' && role !== 'owner') {
    throw new ApiError('forbidden', 'This route requires the owner role');
  }
}

// Requires a live session for every route of `app`, and sets `request.viewer` to
// {account_id, role, feed_version}. The last two describe the classroom of a
// route with a `classroomId` parameter. Such a route requires membership, or the
// role in its `config.requiredRole`.
export function addAccessControl(app, {repositories, tokenService}) {
  app.decorateRequest('sessionId', null);
  app.decorateRequest('viewer', null);

  app.addHook('onRoute', route => {
    route.schema = {...route.schema, security: [{accessToken: []}]};
  });

  app.addHook('onRequest', async (request, reply) => {
    // A copy in the phone's HTTP cache would outlive sign-out.
    reply.header('cache-control', 'no-store');
    const match = BEARER_PATTERN.exec(request.headers.authorization ?? '');
    const claims = match && tokenService.verifyAccessToken(match[1]);
    if (!claims) {
      throw new ApiError(
        'unauthorized',
        'The Authorization header holds no valid access token',
      );
    }
    request.sessionId = claims.sessionId;
  });

  // Runs after validation, so `classroomId` is well-formed. This is the only query of an idle poll.
  app.addHook('preHandler', async request => {
    const {classroomId = null} = request.params;
    const viewer = await repositories.sessions.findViewer(
      request.sessionId,
      classroomId,
    );
    if (!viewer) {
      throw new ApiError('unauthorized', 'The session has ended');
    }
    if (classroomId) {
      if (viewer.feed_version === null) {
        throw new ApiError(
          'classroom_not_found',
          `No classroom has the id ${classroomId}`,
        );
      }
      assertRole(viewer.role, request.routeOptions.config.requiredRole);
    }
    request.viewer = viewer;
  });
}

// Returns {classroom_id, author_id, role} if the viewer has `requiredRole` in the post's classroom.
export async function authorizePostAccess(
  postRepository,
  {params, viewer},
  requiredRole,
) {
  const access = await postRepository.findAccess(
    params.postId,
    viewer.account_id,
  );
  if (!access) {
    throw new ApiError('not_found', `No post has the id ${params.postId}`);
  }
  assertRole(access.role, requiredRole);
  return access;
}
