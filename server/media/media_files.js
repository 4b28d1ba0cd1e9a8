import {Readable} from 'node:stream';
import {STORAGE_QUOTA_BYTES} from '@scrawlback/common/limits.js';
import {ApiError} from '../api_error.js';

const PURGE_BATCH_SIZE = 100;

export function getThumbnailName(mediaId) {
  return `${mediaId}.thumbnail`;
}

// The record is stored before the files, so that a crash leaves no file without a record.
export async function storeUpload(
  {repositories, mediaStorage},
  uploaderId,
  {properties, openContent, thumbnail},
) {
  const media = await repositories.media.createMedia(
    {...properties, uploaderId},
    STORAGE_QUOTA_BYTES,
  );
  if (!media) {
    throw new ApiError(
      'storage_quota_exceeded',
      `file would exceed the account's quota of ${STORAGE_QUOTA_BYTES} bytes`,
    );
  }
  try {
    await mediaStorage.saveFile(media.id, openContent());
    if (thumbnail) {
      await mediaStorage.saveFile(
        getThumbnailName(media.id),
        Readable.from(thumbnail),
      );
    }
  } catch (error) {
    await repositories.media.deleteMedia(media.id);
    throw error;
  }
  return media;
}

// Deletes the files of deleted media records. An id stays queued until its files are
// gone, so a failure is only logged and the periodic cleanup retries it.
export async function purgeDeletedMedia({repositories, mediaStorage}, logger) {
  try {
    let mediaIds = await repositories.media.listPurgeQueue(PURGE_BATCH_SIZE);
    while (mediaIds.length > 0) {
      const names = mediaIds.flatMap(id => [id, getThumbnailName(id)]);
      await Promise.all(names.map(name => mediaStorage.deleteFile(name)));
      await repositories.media.removeFromPurgeQueue(mediaIds);
      mediaIds = await repositories.media.listPurgeQueue(PURGE_BATCH_SIZE);
    }
  } catch (error) {
    logger.error({err: error}, 'media purge failed');
  }
}
