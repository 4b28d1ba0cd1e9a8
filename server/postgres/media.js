async function sumUsedBytes({queryFirstRow}, uploaderId) {
  const {sum} = await queryFirstRow(
    'SELECT coalesce(sum(byte_count), 0) AS sum FROM media WHERE uploader_id = $1',
    [uploaderId],
  );
  return Number(sum);
}

export function createMediaRepository(database) {
  return {
    // Returns null if the uploader's total would exceed `quotaBytes`.
    createMedia(upload, quotaBytes) {
      return database.runTransaction(async transaction => {
        // The lock keeps concurrent uploads from exceeding the quota together.
        await transaction.queryRows(
          'SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE',
          [upload.uploaderId],
        );
        const usedBytes = await sumUsedBytes(transaction, upload.uploaderId);
        if (usedBytes + upload.byteCount > quotaBytes) {
          return null;
        }
        return transaction.queryFirstRow(
          `INSERT INTO media (uploader_id, kind, content_type, byte_count, file_name, width, height)
           VALUES ($1, $2, $3, $4, $5, $6, $7)
           RETURNING *`,
          [
            upload.uploaderId,
            upload.kind,
            upload.contentType,
            upload.byteCount,
            upload.fileName,
            upload.width,
            upload.height,
          ],
        );
      });
    },

    getUsedBytes(uploaderId) {
      return sumUsedBytes(database, uploaderId);
    },

    // `role` is the account's role in the classroom of the media's post, or null.
    findWithRole(id, accountId) {
      return database.queryFirstRow(
        `SELECT media.*, memberships.role
         FROM media
         LEFT JOIN posts ON posts.id = media.post_id
         LEFT JOIN memberships
           ON memberships.classroom_id = posts.classroom_id AND memberships.account_id = $2
         WHERE media.id = $1`,
        [id, accountId],
      );
    },

    async deleteMedia(id) {
      await database.queryRows('DELETE FROM media WHERE id = $1', [id]);
    },

    async deleteUnattached(createdBefore) {
      await database.queryRows(
        'DELETE FROM media WHERE post_id IS NULL AND created_at < $1',
        [createdBefore],
      );
    },

    async listPurgeQueue(limit) {
      const rows = await database.queryRows(
        'SELECT media_id FROM media_purge_queue LIMIT $1',
        [limit],
      );
      return rows.map(row => row.media_id);
    },

    async removeFromPurgeQueue(mediaIds) {
      await database.queryRows(
        'DELETE FROM media_purge_queue WHERE media_id = ANY($1)',
        [mediaIds],
      );
    },
  };
}
