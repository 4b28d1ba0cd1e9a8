import multipart from '@fastify/multipart';
import {MAX_ATTACHMENT_BYTES} from '@scrawlback/common/limits.js';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ApiError} from '../api_error.js';
import {assertRole} from '../auth/access_control.js';
import {getThumbnailName, storeUpload} from '../media/media_files.js';
import {
  processUpload,
  THUMBNAIL_CONTENT_TYPE,
} from '../media/upload_processing.js';
import {
  attachmentSchema,
  formatAttachment,
  mediaParamsSchema,
} from '../schemas/media.js';

const MULTIPART_LIMITS = {
  fileSize: MAX_ATTACHMENT_BYTES,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

const downloadSchema = {
  params: mediaParamsSchema,
  produces: ['*/*'],
  response: {200: z.file()},
};

// The body is a stream that no schema validates, so only OpenAPI gets its description.
function describeUploadRoute(route) {
  const {schema, url} = jsonSchemaTransform(route);
  const body = z.toJSONSchema(z.object({file: z.file()}));
  return {url, schema: {...schema, consumes: ['multipart/form-data'], body}};
}

// Streams the request's file to a temporary path, which the plugin deletes after the response.
async function receiveFile(request) {
  let files;
  try {
    ({files} = await request.saveRequestFiles());
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new ApiError(
        'file_too_large',
        `file must have at most ${MAX_ATTACHMENT_BYTES} bytes`,
      );
    }
    // A failed system call is the server's fault. Anything else is a malformed body.
    throw error.syscall
      ? error
      : new ApiError('invalid_request', error.message);
  }
  if (files.length === 0) {
    throw new ApiError('invalid_request', 'The multipart body has no file');
  }
  return {path: files[0].filepath, fileName: files[0].filename};
}

export async function addMediaRoutes(app, services) {
  const {repositories, mediaStorage} = services;
  await app.register(multipart, {limits: MULTIPART_LIMITS});

  // An upload is visible to its uploader until it is attached, and then to the classroom's members.
  async function authorizeMediaAccess({params, viewer}) {
    const media = await repositories.media.findWithRole(
      params.mediaId,
      viewer.account_id,
    );
    if (!media) {
      throw new ApiError('not_found', `No media has the id ${params.mediaId}`);
    }
    if (media.post_id) {
      assertRole(media.role, 'member');
    } else if (media.uploader_id !== viewer.account_id) {
      throw new ApiError(
        'forbidden',
        'Only the uploader can read an unattached upload',
      );
    }
    return media;
  }

  async function sendFile(reply, name, contentType) {
    const file = await mediaStorage.openFile(name);
    if (!file) {
      throw new ApiError('not_found', `No media file has the name ${name}`);
    }
    return reply
      .type(contentType)
      .header('content-length', file.byteCount)
      .header('content-disposition', 'attachment')
      .send(file.stream);
  }

  app.post(
    '/media',
    {
      config: {swaggerTransform: describeUploadRoute},
      schema: {
        summary: 'Upload one JPEG, PNG, WebP or PDF file',
        response: {201: attachmentSchema},
      },
    },
    async (request, reply) => {
      const upload = await processUpload(await receiveFile(request));
      const media = await storeUpload(
        services,
        request.viewer.account_id,
        upload,
      );
      reply.status(201);
      return formatAttachment(media);
    },
  );

  app.get(
    '/media/:mediaId',
    {schema: {...downloadSchema, summary: 'Download a file'}},
    async (request, reply) => {
      const media = await authorizeMediaAccess(request);
      return sendFile(reply, media.id, media.content_type);
    },
  );

  app.get(
    '/media/:mediaId/thumbnail',
    {schema: {...downloadSchema, summary: "Download an image's thumbnail"}},
    async (request, reply) => {
      const media = await authorizeMediaAccess(request);
      return sendFile(
        reply,
        getThumbnailName(media.id),
        THUMBNAIL_CONTENT_TYPE,
      );
    },
  );
}
