import {z} from 'zod';
import {idParamSchema} from './shared.js';

const MEDIA_URL_PREFIX = '/media/';

export const mediaParamsSchema = z.object({mediaId: idParamSchema});

// Converts the `url` of an attachment to its media id.
export const mediaUrlSchema = z
  .string()
  .startsWith(MEDIA_URL_PREFIX, 'attachment_invalid')
  .transform(url => url.slice(MEDIA_URL_PREFIX.length))
  .pipe(z.uuid('attachment_invalid').toLowerCase());

export const attachmentSchema = z.object({
  url: z.string().describe("Relative to the API's base URL"),
  kind: z.enum(['image', 'pdf']),
  bytes: z.number(),
  contentType: z.string(),
  fileName: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
});

export function formatAttachment(media) {
  const url = `${MEDIA_URL_PREFIX}${media.id}`;
  return {
    url,
    kind: media.kind,
    bytes: media.byte_count,
    contentType: media.content_type,
    fileName: media.file_name,
    thumbnailUrl: media.kind === 'image' ? `${url}/thumbnail` : null,
    width: media.width,
    height: media.height,
  };
}
