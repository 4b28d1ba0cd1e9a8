import {
  createFileForm,
  TEST_PASSWORD,
} from '../../../test/server/api_client.js';
import {describeApi} from '../../../test/server/api_suite.js';
import {createPdf, createPng} from '../../../test/server/files.js';
import {TEST_PLAYLIST} from '../../../test/server/playlists.js';

const ROLES = [
  'anonymous',
  'nonMember',
  'removedMember',
  'member',
  'author',
  'owner',
];

// The expected status of each route, in the order of ROLES.
// prettier-ignore
const STATUSES_BY_ROUTE = {
  'GET /health':                                      [200, 200, 200, 200, 200, 200],
  'GET /openapi.json':                                [200, 200, 200, 200, 200, 200],
  'GET /lectures/resolve':                            [200, 200, 200, 200, 200, 200],
  'POST /auth/signup':                                [201, 201, 201, 201, 201, 201],
  'POST /auth/login':                                 [200, 200, 200, 200, 200, 200],
  'POST /auth/refresh':                               [200, 200, 200, 200, 200, 200],
  'POST /auth/logout':                                [204, 204, 204, 204, 204, 204],
  'POST /auth/reset':                                 [200, 200, 200, 200, 200, 200],
  'GET /account':                                     [401, 200, 200, 200, 200, 200],
  'PATCH /account':                                   [401, 200, 200, 200, 200, 200],
  'DELETE /account':                                  [401, 204, 204, 204, 204, 204],
  'POST /account/password':                           [401, 204, 204, 204, 204, 204],
  'POST /account/recovery-code':                      [401, 200, 200, 200, 200, 200],
  'GET /blocks':                                      [401, 200, 200, 200, 200, 200],
  'PUT /blocks/{uid}':                                [401, 204, 204, 204, 400, 204],
  'DELETE /blocks/{uid}':                             [401, 204, 204, 204, 204, 204],
  'GET /classrooms':                                  [401, 200, 200, 200, 200, 200],
  'POST /classrooms':                                 [401, 201, 201, 201, 201, 201],
  'POST /classrooms/join':                            [401, 200, 403, 200, 200, 200],
  'GET /classrooms/{classroomId}':                    [401, 403, 403, 200, 200, 200],
  'DELETE /classrooms/{classroomId}':                 [401, 403, 403, 403, 403, 204],
  'POST /classrooms/{classroomId}/invite/regenerate': [401, 403, 403, 403, 403, 200],
  'GET /classrooms/{classroomId}/members':            [401, 403, 403, 200, 200, 200],
  'DELETE /classrooms/{classroomId}/members/{uid}':   [401, 403, 403, 403, 403, 204],
  'POST /classrooms/{classroomId}/leave':             [401, 403, 403, 204, 204, 403],
  'GET /classrooms/{classroomId}/posts':              [401, 403, 403, 200, 200, 200],
  'POST /classrooms/{classroomId}/posts':             [401, 403, 403, 201, 201, 201],
  'GET /classrooms/{classroomId}/reports':            [401, 403, 403, 403, 403, 200],
  'DELETE /posts/{postId}':                           [401, 403, 403, 403, 204, 204],
  'POST /posts/{postId}/report':                      [401, 403, 403, 204, 204, 204],
  'DELETE /posts/{postId}/reports':                   [401, 403, 403, 403, 403, 204],
  'POST /media':                                      [401, 201, 201, 201, 201, 201],
  'GET /media/{mediaId}':                             [401, 403, 403, 200, 200, 200],
  'GET /media/{mediaId}/thumbnail':                   [401, 403, 403, 200, 200, 200],
};

function createValidBody(route, {author, classroom}) {
  const {email, refreshToken, recoveryCode} = author;
  const password = TEST_PASSWORD;
  const newPassword = 'another password';
  const bodyByRoute = {
    'POST /auth/signup': {email: `new-${email}`, password, displayName: 'New'},
    'POST /auth/login': {email, password},
    'POST /auth/refresh': {refreshToken},
    'POST /auth/logout': {refreshToken},
    'POST /auth/reset': {email, recoveryCode, newPassword},
    'PATCH /account': {displayName: 'Renamed'},
    'DELETE /account': {password},
    'POST /account/password': {currentPassword: password, newPassword},
    'POST /account/recovery-code': {password},
    'POST /classrooms': {name: 'Calculus'},
    'POST /classrooms/join': {code: classroom.inviteCode},
    'POST /classrooms/{classroomId}/posts': {text: 'Hello'},
    'POST /media': createFileForm(createPdf()),
  };
  return bodyByRoute[route];
}

function fillRouteParameters(route, {author, classroom, post}) {
  return route
    .replace('{classroomId}', classroom.id)
    .replace('{postId}', post.id)
    .replace('{uid}', author.uid)
    .replace('/media/{mediaId}', post.attachments[0].url)
    .replace(
      '/resolve',
      `/resolve?url=${encodeURIComponent(TEST_PLAYLIST.url)}`,
    );
}

describeApi('access by role', api => {
  async function createScenario() {
    const [nonMember, removedMember, member, author, owner] = await Promise.all(
      Array.from({length: 5}, () => api.signUpUser()),
    );
    const classroom = await owner.createClassroom();
    await Promise.all(
      [removedMember, member, author].map(user =>
        user.joinClassroom(classroom),
      ),
    );
    await owner.fetchBody(
      `DELETE /classrooms/${classroom.id}/members/${removedMember.uid}`,
    );
    const attachments = [await author.uploadFile(await createPng())];
    const post = await author.createPost(classroom, {attachments});
    const users = {
      anonymous: api.anonymous,
      nonMember,
      removedMember,
      member,
      author,
      owner,
    };
    return {...users, classroom, post};
  }

  beforeAll(() => api.services.lectureProvider.setPlaylist(TEST_PLAYLIST));

  beforeEach(() =>
    api.services.rateLimiters.signUpByAddress.resetAttempts('127.0.0.1'),
  );

  it('covers every route of the OpenAPI document', async () => {
    const {paths} = await api.anonymous.fetchBody('GET /openapi.json');

    const routes = Object.entries(paths).flatMap(([path, operations]) =>
      Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
    );
    expect(routes.sort()).toEqual(Object.keys(STATUSES_BY_ROUTE).sort());
  });

  it.each(Object.entries(STATUSES_BY_ROUTE))(
    '%s answers %j',
    async (route, expectedStatuses) => {
      const statuses = [];
      let scenario = null;
      for (const role of ROLES) {
        scenario ??= await createScenario();
        const {status} = await scenario[role].sendRequest(
          fillRouteParameters(route, scenario),
          createValidBody(route, scenario),
        );
        statuses.push(status);
        const hasChangedState = status < 300 && !route.startsWith('GET');
        if (hasChangedState) {
          scenario = null;
        }
      }

      expect(statuses).toEqual(expectedStatuses);
    },
  );
});
