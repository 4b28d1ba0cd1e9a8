import {createBatchedQuery} from './batched_query.js';
import {lockClassroom} from './classrooms.js';

// Classmates poll for the same posts, so each post is returned once for all calls that match it.
const LIST_POSTS_SQL = `
  WITH matches AS (
    SELECT page.id, json_agg(call_number) AS call_numbers
    FROM unnest($1::uuid[], $2::integer[], $3::integer[], $4::uuid[], $5::integer[])
      WITH ORDINALITY
      AS calls (classroom_id, min_version, max_version, viewer_id, row_limit, call_number),
    LATERAL (
      SELECT id FROM posts
      WHERE classroom_id = calls.classroom_id
        AND feed_version BETWEEN min_version AND max_version
        AND author_id <> ALL (ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = viewer_id))
      ORDER BY feed_version DESC
      LIMIT row_limit
    ) AS page
    GROUP BY page.id
  )
  SELECT * FROM matches JOIN post_details USING (id) ORDER BY feed_version`;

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

export function createPostRepository(database) {
  const queryPosts = createBatchedQuery(database, LIST_POSTS_SQL);

  return {
    // Returns {post}, or {errorCode} with nothing stored.
    async createPost({classroomId, authorId, text, mediaIds, idempotencyKey}) {
      const row = await database.queryFirstRow(
        'SELECT error_code, (post).* FROM create_post($1, $2, $3, $4, $5)',
        [classroomId, authorId, text, mediaIds, idempotencyKey],
      );
      return row.error_code ? {errorCode: row.error_code} : {post: row};
    },

    // Returns the newest `limit` posts of the inclusive version range, oldest first,
    // without those whose author the viewer has blocked.
    listPosts({classroomId, minVersion, maxVersion, viewerId, limit}) {
      return queryPosts(classroomId, minVersion, maxVersion, viewerId, limit);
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
