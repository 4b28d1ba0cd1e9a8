export function createModerationRepository(database) {
  return {
    async reportPost(postId, reporterId) {
      await database.queryRows(
        'INSERT INTO reports (post_id, reporter_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
        [postId, reporterId],
      );
    },

    listReportedPosts(classroomId, limit) {
      return database.queryRows(
        `WITH totals AS (
           SELECT post_id, count(*)::integer AS report_count, max(reports.created_at) AS last_reported_at
           FROM reports JOIN posts ON posts.id = reports.post_id
           WHERE posts.classroom_id = $1
           GROUP BY post_id
         )
         SELECT post_details.*, report_count, last_reported_at
         FROM totals JOIN post_details ON post_details.id = totals.post_id
         ORDER BY last_reported_at DESC
         LIMIT $2`,
        [classroomId, limit],
      );
    },

    async dismissReports(postId) {
      await database.queryRows('DELETE FROM reports WHERE post_id = $1', [
        postId,
      ]);
    },

    async blockAccount(blockerId, blockedId) {
      await database.queryRows(
        'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
        [blockerId, blockedId],
      );
    },

    async unblockAccount(blockerId, blockedId) {
      await database.queryRows(
        'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2',
        [blockerId, blockedId],
      );
    },

    listBlockedAccounts(blockerId) {
      return database.queryRows(
        `SELECT accounts.id, accounts.display_name
         FROM blocks JOIN accounts ON accounts.id = blocks.blocked_id
         WHERE blocker_id = $1
         ORDER BY blocks.created_at`,
        [blockerId],
      );
    },
  };
}
