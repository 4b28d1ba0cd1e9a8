// A local HTTP fake of the part of the Drive v3 API that the app uses.
import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';

import {registerCleanup} from '../cleanup';

export const VALID_TOKEN = 'valid-token';

// Drive may return fewer files than pageSize asks for.
const PAGE_SIZE = 2;

export function createErrorReply(status, reason, headers) {
  return {
    status,
    headers,
    body: JSON.stringify({error: {code: status, errors: [{reason}]}}),
  };
}

function createJsonReply(value) {
  return {status: 200, body: JSON.stringify(value)};
}

// drive.interceptRequest(request) may return a reply {status, headers, body} to send instead.
export async function startDriveServer() {
  const drive = {
    files: [],
    requests: [],
    upload: null,
    interceptRequest() {},
    addFile,
  };
  let lastFileId = 0;

  function addFile({name, parents}, content) {
    const file = {id: `file${++lastFileId}`, name, parents, content};
    drive.files.push(file);
    return createJsonReply({id: file.id, name});
  }

  function listFiles(query) {
    const name = query
      .get('q')
      ?.match(/^name = '((?:[^'\\]|\\.)*)'$/)[1]
      .replace(/\\(.)/g, '$1');
    const matches = drive.files.filter(
      file =>
        file.parents.includes(query.get('spaces')) &&
        (name === undefined || file.name === name),
    );
    const startIndex = Number(query.get('pageToken'));
    const endIndex = startIndex + PAGE_SIZE;
    return createJsonReply({
      nextPageToken: endIndex < matches.length ? String(endIndex) : undefined,
      incompleteSearch: false,
      files: matches.slice(startIndex, endIndex).map(file => ({
        id: file.id,
        name: file.name,
        size: String(file.content.length),
      })),
    });
  }

  function receiveMultipartUpload({headers, body}) {
    const boundary = headers['content-type'].match(
      /^multipart\/related; boundary=(.+)$/,
    )[1];
    const [metadata, content] = body
      .toString('latin1')
      .split(`--${boundary}`)
      .slice(1, 3)
      .map(part =>
        Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4, -2), 'latin1'),
      );
    return addFile(JSON.parse(metadata), content);
  }

  function startResumableUpload({body}) {
    drive.upload = {metadata: JSON.parse(body), content: Buffer.alloc(0)};
    return {
      status: 200,
      headers: {Location: `${drive.origin}/upload/drive/v3/files?upload_id=1`},
    };
  }

  function receiveChunk({headers, body}) {
    const {upload} = drive;
    const [, offset, totalByteCount] = headers['content-range'].match(
      /^bytes (?:\*|(\d+)-\d+)\/(\d+)$/,
    );
    if (offset !== undefined && Number(offset) !== upload.content.length) {
      return {status: 400, body: 'Invalid upload offset'};
    }
    upload.content = Buffer.concat([upload.content, body]);
    const storedByteCount = upload.content.length;
    if (storedByteCount === Number(totalByteCount)) {
      return addFile(upload.metadata, upload.content);
    }
    return {
      status: 308,
      headers:
        storedByteCount > 0 ? {Range: `bytes=0-${storedByteCount - 1}`} : {},
    };
  }

  function accessFile({method, pathname, headers}) {
    const file = drive.files.find(
      ({id}) => pathname === `/drive/v3/files/${id}`,
    );
    if (!file) {
      return createErrorReply(404, 'notFound');
    }
    if (method === 'DELETE') {
      drive.files.splice(drive.files.indexOf(file), 1);
      return {status: 204};
    }
    const [firstIndex, lastIndex] = headers.range.match(/\d+/g).map(Number);
    return {
      status: 206,
      body: file.content.subarray(firstIndex, lastIndex + 1),
    };
  }

  function routeRequest(request) {
    const {method, pathname, query, headers} = request;
    if (headers.authorization !== `Bearer ${VALID_TOKEN}`) {
      return createErrorReply(401, 'authError');
    }
    if (pathname === '/drive/v3/files') {
      return listFiles(query);
    }
    if (pathname !== '/upload/drive/v3/files') {
      return accessFile(request);
    }
    if (method === 'PUT') {
      return receiveChunk(request);
    }
    return query.get('uploadType') === 'resumable'
      ? startResumableUpload(request)
      : receiveMultipartUpload(request);
  }

  const server = createServer(async (message, response) => {
    const {pathname, searchParams: query} = new URL(message.url, drive.origin);
    const {method, headers} = message;
    const request = {
      method,
      pathname,
      query,
      headers,
      body: await buffer(message),
    };
    drive.requests.push(request);
    const reply = drive.interceptRequest(request) || routeRequest(request);
    response.writeHead(reply.status, reply.headers).end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  drive.origin = `http://127.0.0.1:${server.address().port}`;
  return drive;
}
