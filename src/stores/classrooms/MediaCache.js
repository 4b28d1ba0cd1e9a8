import {createPdfFileName} from '../../export/file_name';
import {getAttachmentName} from '../../utils/attachments';

export const MEDIA_DIRECTORY = 'cache/classroom_media';

// Another user chose a PDF's name, so it is sanitized before it becomes part of a path.
function getFileName(attachment) {
  const name = getAttachmentName(attachment);
  return attachment.kind === 'pdf'
    ? createPdfFileName(name.replace(/\.pdf$/i, ''))
    : name;
}

function getPostDirectory(classroomId, postId) {
  return `${MEDIA_DIRECTORY}/${classroomId}/${postId}`;
}

// Downloaded attachments, at <classroomId>/<postId>/<attachmentIndex>/<fileName>.
export class MediaCache {
  // usage is a MediaUsage model.
  constructor({files, session, usage}) {
    this.files = files;
    this.session = session;
    this.usage = usage;
  }

  // Resolves to the file's path, after downloading it if necessary.
  async loadAttachment(post, attachmentIndex, {isThumbnail = false} = {}) {
    const attachment = post.attachments[attachmentIndex];
    const url = isThumbnail ? attachment.thumbnailUrl : attachment.url;
    const fileName = isThumbnail ? 'thumbnail.jpg' : getFileName(attachment);
    const directory = getPostDirectory(post.classroomId, post.id);
    const path = `${directory}/${attachmentIndex}/${fileName}`;
    if (!(await this.files.hasFile(path))) {
      await this.downloadFile(url, path);
      const byteCount = await this.files.getFileSize(path);
      const evictedDirectories = this.usage.recordDownload(
        directory,
        byteCount,
      );
      await Promise.all(
        evictedDirectories.map(evictedPath =>
          this.files.deletePath(evictedPath),
        ),
      );
    }
    return path;
  }

  async downloadFile(url, path) {
    try {
      await this.session.downloadFile({url, path});
    } catch (error) {
      // A download that completes during a sign-out rejects, but has written its file.
      await this.files.deletePath(path);
      throw error;
    }
  }

  deleteDirectory(directory) {
    this.usage.recordDeletion(directory);
    return this.files.deletePath(directory);
  }

  deletePostMedia(classroomId, postId) {
    return this.deleteDirectory(getPostDirectory(classroomId, postId));
  }

  async retainClassrooms(classroomIds) {
    for (const name of await this.files.listFiles(MEDIA_DIRECTORY)) {
      if (!classroomIds.includes(name)) {
        await this.deleteDirectory(`${MEDIA_DIRECTORY}/${name}`);
      }
    }
  }
}
