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

// Downloaded attachments, at <classroomId>/<postId>/<attachmentIndex>/<fileName>.
export class MediaCache {
  constructor(files, session) {
    this.files = files;
    this.session = session;
  }

  // Resolves to the file's path, after downloading it if necessary.
  async loadAttachment(post, attachmentIndex, {isThumbnail = false} = {}) {
    const attachment = post.attachments[attachmentIndex];
    const url = isThumbnail ? attachment.thumbnailUrl : attachment.url;
    const fileName = isThumbnail ? 'thumbnail.jpg' : getFileName(attachment);
    const path = `${MEDIA_DIRECTORY}/${post.classroomId}/${post.id}/${attachmentIndex}/${fileName}`;
    if (!(await this.files.hasFile(path))) {
      try {
        await this.session.downloadFile({url, path});
      } catch (error) {
        // A download that completes during a sign-out rejects, but has written its file.
        await this.files.deletePath(path);
        throw error;
      }
    }
    return path;
  }

  deletePostMedia(classroomId, postId) {
    return this.files.deletePath(`${MEDIA_DIRECTORY}/${classroomId}/${postId}`);
  }

  async retainClassrooms(classroomIds) {
    for (const name of await this.files.listFiles(MEDIA_DIRECTORY)) {
      if (!classroomIds.includes(name)) {
        await this.files.deletePath(`${MEDIA_DIRECTORY}/${name}`);
      }
    }
  }
}
