import {z} from 'zod';

export const resolveQuerySchema = z.object({
  url: z.string().describe('A YouTube link, or text that contains one'),
  cursor: z.string().optional().describe('`nextCursor` of the previous page'),
});

export const lecturePageSchema = z.object({
  kind: z.enum(['video', 'playlist']),
  sourceId: z.string(),
  title: z.string(),
  videos: z.array(
    z.object({
      providerVideoId: z.string(),
      title: z.string(),
      durationSec: z.number().nullable(),
    }),
  ),
  skipped: z.number().describe('Private or deleted entries on this page'),
  totalCount: z.number().describe('Entries in the whole playlist'),
  isTruncated: z
    .boolean()
    .describe('Whether the cap omits videos; exact on the last page'),
  nextCursor: z.string().nullable(),
});
