import {lockClassroom} from './classrooms.js';

// Records each deletion under its own feed version. The caller holds the classroom's lock.
export async function deletePosts(transaction, classroomId, postIds) {
  await transaction.queryRows(
    `WITH deleted_posts AS (
       DELETE FROM posts WHERE id = ANY($2) RETURNING id, feed_version
     ), deletions AS (
       INSERT INTO post_deletions (classroom_id, feed_version, post_id)
       SELECT
         classrooms.id,
         classrooms.feed_version + row_number() OVER (ORDER BY deleted_posts.feed_version),
         deleted_posts.id
       FROM deleted_posts JOIN classrooms ON classrooms.id = $1
     )
     UPDATE classrooms SET feed_version = feed_version + (SELECT count(*) FROM deleted_posts)
     WHERE id = $1`,
    [classroomId, postIds],
  );
}

async function isMember(transaction, {classroomId, authorId}) {
  const membership = await transaction.queryFirstRow(
    'SELECT 1 FROM memberships WHERE classroom_id = $1 AND account_id = $2',
    [classroomId, authorId],
  );
  return membership !== null;
}

function findByIdempotencyKey(
  transaction,
  {classroomId, authorId, idempotencyKey},
) {
  return transaction.queryFirstRow(
    `SELECT * FROM post_details
     WHERE classroom_id = $1 AND author_id = $2 AND idempotency_key = $3`,
    [classroomId, authorId, idempotencyKey],
  );
}

// Returns whether every id is a distinct, unattached upload of the author.
async function lockUploads(transaction, {authorId, mediaIds}) {
  const uploads = await transaction.queryRows(
    `SELECT id FROM media
     WHERE id = ANY($1) AND uploader_id = $2 AND post_id IS NULL
     ORDER BY id
     FOR UPDATE`,
    [mediaIds, authorId],
  );
  return uploads.length === mediaIds.length;
}

async function insertPost(
  transaction,
  {classroomId, authorId, text, mediaIds, idempotencyKey},
) {
  const {id} = await transaction.queryFirstRow(
    `WITH classroom AS (
       UPDATE classrooms SET feed_version = feed_version + 1 WHERE id = $1 RETURNING feed_version
     ), post AS (
       INSERT INTO posts (classroom_id, feed_version, author_id, text, idempotency_key)
       SELECT $1, feed_version, $2, $3, $4 FROM classroom
       RETURNING id
     ), attachments AS (
       UPDATE media SET post_id = (SELECT id FROM post), position = array_position($5::uuid[], id)
       WHERE id = ANY($5)
     )
     SELECT id FROM post`,
    [classroomId, authorId, text, idempotencyKey, mediaIds],
  );
  return transaction.queryFirstRow('SELECT * FROM post_details WHERE id = $1', [
    id,
  ]);
}

export function createPostRepository(database) {
  return {
    // `draft` is {classroomId, authorId, text, mediaIds, idempotencyKey}.
    // Returns {post}, or {errorCode} with nothing stored.
    createPost(draft) {
      return database.runTransaction(async transaction => {
        await lockClassroom(transaction, draft.classroomId);
        if (!(await isMember(transaction, draft))) {
          return {errorCode: 'not_a_member'};
        }
        const existingPost =
          draft.idempotencyKey &&
          (await findByIdempotencyKey(transaction, draft));
        if (existingPost) {
          return {post: existingPost};
        }
        if (
          draft.mediaIds.length > 0 &&
          !(await lockUploads(transaction, draft))
        ) {
          return {errorCode: 'attachment_invalid'};
        }
        return {post: await insertPost(transaction, draft)};
      });
    },

    // Returns the newest `limit` posts of the inclusive version range, oldest first,
    // without those whose author the viewer has blocked.
    async listPosts({classroomId, minVersion, maxVersion, viewerId, limit}) {
      const posts = await database.queryRows(
        `SELECT * FROM post_details
         WHERE classroom_id = $1 AND feed_version BETWEEN $2 AND $3
           AND author_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = $4)
         ORDER BY feed_version DESC
         LIMIT $5`,
        [classroomId, minVersion, maxVersion, viewerId, limit],
      );
      return posts.reverse();
    },

    async listDeletedIds({classroomId, minVersion, maxVersion}) {
      const deletions = await database.queryRows(
        `SELECT post_id FROM post_deletions
         WHERE classroom_id = $1 AND feed_version BETWEEN $2 AND $3
         ORDER BY feed_version`,
        [classroomId, minVersion, maxVersion],
      );
      return deletions.map(deletion => deletion.post_id);
    },

    // Returns null for an unknown post. `role` is the account's role in the post's classroom, or null.
    findAccess(postId, accountId) {
      return database.queryFirstRow(
        `SELECT posts.classroom_id, posts.author_id, memberships.role
         FROM posts
         LEFT JOIN memberships
           ON memberships.classroom_id = posts.classroom_id AND memberships.account_id = $2
         WHERE posts.id = $1`,
        [postId, accountId],
      );
    },

    deletePost(classroomId, postId) {
      return database.runTransaction(async transaction => {
        await lockClassroom(transaction, classroomId);
        await deletePosts(transaction, classroomId, [postId]);
      });
    },
  };
}
