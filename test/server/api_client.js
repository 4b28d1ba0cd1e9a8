import {randomUUID} from 'node:crypto';

export const TEST_PASSWORD = 'correct password';

async function readResponse(response) {
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isJson
      ? await response.json()
      : Buffer.from(await response.arrayBuffer()),
  };
}

function getSuccessBody({status, body}) {
  if (status >= 300) {
    throw new Error(`Unexpected status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export function createFileForm(content, fileName = 'file') {
  const form = new FormData();
  form.append('file', new Blob([content]), fileName);
  return form;
}

// `route` is a method and a path, such as 'GET /account'. sendRequest returns
// {status, headers, body}; the other methods return the body and throw on an error status.
export function createApiClient(baseUrl, session = {}) {
  async function sendRequest(route, body, headers) {
    const [method, path] = route.split(' ');
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(session.accessToken && {
          authorization: `Bearer ${session.accessToken}`,
        }),
        ...(isJson && {'content-type': 'application/json'}),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return readResponse(response);
  }

  async function fetchBody(route, body, headers) {
    return getSuccessBody(await sendRequest(route, body, headers));
  }

  return {
    ...session,
    ...session.account,
    sendRequest,
    fetchBody,
    createClassroom: (name = 'Algebra') =>
      fetchBody('POST /classrooms', {name}),
    joinClassroom: ({inviteCode}) =>
      fetchBody('POST /classrooms/join', {code: inviteCode}),
    createPost: ({id}, body = {text: 'Hello'}, headers = {}) =>
      fetchBody(`POST /classrooms/${id}/posts`, body, headers),
    readFeed: ({id}, query = {}) =>
      fetchBody(`GET /classrooms/${id}/posts?${new URLSearchParams(query)}`),
    uploadFile: (content, fileName) =>
      fetchBody('POST /media', createFileForm(content, fileName)),
  };
}

export async function signUpUser(baseUrl, fields = {}) {
  const session = await createApiClient(baseUrl).fetchBody(
    'POST /auth/signup',
    {
      email: `${randomUUID()}@example.com`,
      password: TEST_PASSWORD,
      displayName: 'Test User',
      ...fields,
    },
  );
  return createApiClient(baseUrl, session);
}
