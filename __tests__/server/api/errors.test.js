import {randomUUID} from 'node:crypto';
import {describeApi, expectError} from '../../../test/server/api_suite.js';

describeApi('error responses', api => {
  let user;

  beforeAll(async () => {
    user = await api.signUpUser();
  });

  it.each([
    ['GET /classrooms/123/posts', 'classroomId'],
    ['DELETE /posts/%00', 'postId'],
    ['GET /media/photo.png', 'mediaId'],
    ['PUT /blocks/undefined', 'uid'],
  ])('names the malformed id of %s', async (route, field) => {
    expect(await user.sendRequest(route)).toMatchObject({
      status: 400,
      body: {code: 'invalid_request', message: `params.${field}: Invalid UUID`},
    });
  });

  it.each([
    ['GET /classrooms/', 'classroom_not_found'],
    ['DELETE /posts/', 'not_found'],
    ['GET /media/', 'not_found'],
    ['GET /unknown/', 'not_found'],
  ])('answers %s<unknown id> with 404 %s', async (routePrefix, code) => {
    expectError(await user.sendRequest(routePrefix + randomUUID()), 404, code);
  });

  it('gives a code to a malformed URL', async () => {
    expectError(
      await user.sendRequest('GET /media/%E0%A4%A'),
      400,
      'invalid_request',
    );
  });

  it.each([
    ['no body', undefined],
    ['a null body', null],
    ['an array body', []],
    ['an oversized body', {name: 'x'.repeat(100_000)}],
  ])('gives a code to a request with %s', async (_title, body) => {
    expectError(
      await user.sendRequest('POST /classrooms', body),
      400,
      'invalid_request',
    );
  });

  it('gives a code to malformed JSON', async () => {
    const response = await api.app.inject({
      method: 'POST',
      url: '/auth/login',
      headers: {'content-type': 'application/json'},
      body: '{"email":',
    });

    expect(response.json().code).toBe('invalid_request');
  });

  it("hides an unexpected error's message", async () => {
    jest
      .spyOn(api.services.repositories.classrooms, 'listByMember')
      .mockRejectedValue(new Error('internal detail'));

    const response = await user.sendRequest('GET /classrooms');

    expectError(response, 500, 'server_error');
    expect(response.body.message).not.toContain('internal detail');
  });
});
