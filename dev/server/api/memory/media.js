import {findRole} from './memberships.js';

export function createMediaRepository(tables) {
  const {media, mediaPurgeQueue, posts} = tables;

  function sumUsedBytes(uploaderId) {
    return media
      .listRows({uploader_id: uploaderId})
      .reduce((sum, row) => sum + row.byte_count, 0);
  }

  return {
    async createMedia(upload, quotaBytes) {
      if (sumUsedBytes(upload.uploaderId) + upload.byteCount > quotaBytes) {
        return null;
      }
      return media.insertRow({
        uploader_id: upload.uploaderId,
        post_id: null,
        kind: upload.kind,
        content_type: upload.contentType,
        byte_count: upload.byteCount,
        file_name: upload.fileName,
        width: upload.width,
        height: upload.height,
      });
    },

    async getUsedBytes(uploaderId) {
      return sumUsedBytes(uploaderId);
    },

    async findWithRole(id, accountId) {
      const row = media.findRow({id});
      if (!row) {
        return null;
      }
      const classroomId = posts.findRow({id: row.post_id})?.classroom_id;
      return {...row, role: findRole(tables, classroomId, accountId)};
    },

    async deleteMedia(id) {
      media.deleteRows({id});
    },

    async deleteUnattached(createdBefore) {
      media.deleteRows(row => !row.post_id && row.created_at < createdBefore);
    },

    async listPurgeQueue(limit) {
      return mediaPurgeQueue.rows.slice(0, limit).map(row => row.media_id);
    },

    async removeFromPurgeQueue(mediaIds) {
      mediaPurgeQueue.deleteRows(row => mediaIds.includes(row.media_id));
    },
  };
}
