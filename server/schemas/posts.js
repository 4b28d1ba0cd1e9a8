import {
  hasVisibleText,
  postTextSchema,
} from '@scrawlback/common/input_rules.js';
import {MAX_ATTACHMENTS_PER_POST} from '@scrawlback/common/limits.js';
import {z} from 'zod';
import {attachmentSchema, formatAttachment, mediaUrlSchema} from './media.js';
import {idParamSchema, idSchema, timeSchema} from './shared.js';

// A cursor is a feed version. An empty value counts as absent.
const cursorSchema = z
  .string()
  .regex(/^\d{0,9}$/, 'expected a cursor from an earlier response')
  .transform(text => (text === '' ? undefined : Number(text)))
  .optional();

export const postParamsSchema = z.object({postId: idParamSchema});

export const feedQuerySchema = z
  .object({after: cursorSchema, before: cursorSchema})
  .refine(
    ({after, before}) => after === undefined || before === undefined,
    'expected at most one of after and before',
  );

export const createPostHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(128).optional(),
});

export const createPostBodySchema = z
  .object({
    text: postTextSchema.default(''),
    attachments: z
      .array(
        z.object({url: mediaUrlSchema}).transform(({url}) => ({mediaId: url})),
      )
      .max(MAX_ATTACHMENTS_PER_POST, 'too_many_attachments')
      .default([]),
  })
  .refine(
    ({text, attachments}) => hasVisibleText(text) || attachments.length > 0,
    {
      error: 'post_empty',
      path: ['text'],
    },
  );

export const postSchema = z.object({
  id: idSchema,
  classroomId: idSchema,
  authorUid: idSchema,
  authorName: z.string(),
  text: z.string(),
  attachments: z.array(attachmentSchema),
  sequence: z.number().describe('Sort key; increases within a classroom'),
  createdAt: timeSchema,
});

export const feedSchema = z.object({
  posts: z.array(postSchema).describe('Oldest first'),
  deletedPostIds: z.array(idSchema),
  cursor: z.string().nullable().describe('The next value of `after`'),
  hasMore: z.boolean().describe('Whether more changes follow `cursor`'),
  olderCursor: z.string().nullable().describe('The next value of `before`'),
});

export const reportSchema = z.object({
  post: postSchema,
  reportCount: z.number(),
  lastReportedAt: timeSchema,
});

export function formatPost(post) {
  return {
    id: post.id,
    classroomId: post.classroom_id,
    authorUid: post.author_id,
    authorName: post.author_name,
    text: post.text,
    attachments: post.attachments.map(formatAttachment),
    sequence: post.feed_version,
    createdAt: post.created_at.toISOString(),
  };
}

export function formatFeed({
  posts = [],
  deletedPostIds = [],
  cursor,
  hasMore = false,
  olderCursor,
}) {
  return {
    posts: posts.map(formatPost),
    deletedPostIds,
    cursor: cursor?.toString() ?? null,
    hasMore,
    olderCursor: olderCursor?.toString() ?? null,
  };
}

export function formatReport(reportedPost) {
  return {
    post: formatPost(reportedPost),
    reportCount: reportedPost.report_count,
    lastReportedAt: reportedPost.last_reported_at.toISOString(),
  };
}
