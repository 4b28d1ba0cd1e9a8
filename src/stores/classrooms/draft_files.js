import {MAX_ATTACHMENT_BYTES} from '@scrawlback/common/limits.js';
import {AppError} from '../../utils/app_error';

export function getDraftDirectory(classroomId) {
  return `documents/classroom_drafts/${classroomId}`;
}

// Copies source {path, fileName, mimeType, notebookId} out of the purgeable cache, and returns the
// draft's record of it.
export async function copyDraftFile({files, crypto}, classroomId, source) {
  const byteCount = await files.getFileSize(source.path);
  if (byteCount > MAX_ATTACHMENT_BYTES) {
    throw new AppError(
      'file_too_large',
      `byteCount ${byteCount} exceeds ${MAX_ATTACHMENT_BYTES}`,
    );
  }
  const extension = source.mimeType.split('/').pop();
  const path = `${getDraftDirectory(classroomId)}/${crypto.createUuid()}.${extension}`;
  await files.writeBytes(path, await files.readBytes(source.path));
  return {
    path,
    file_name: source.fileName ?? `image.${extension}`,
    mime_type: source.mimeType,
    notebook_id: source.notebookId ?? null,
  };
}
