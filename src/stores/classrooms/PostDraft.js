import {getEnv, getRoot, hasParent, isAlive, types} from 'mobx-state-tree';
import {
  hasVisibleText,
  postTextSchema,
} from '@scrawlback/common/input_rules.js';
import {
  MAX_ATTACHMENTS_PER_POST,
  MAX_IMAGE_EDGE_PX,
  MAX_POST_TEXT_LENGTH,
} from '@scrawlback/common/limits.js';
import {AppError} from '../../utils/app_error';
import {parseInput} from '../../utils/input_parsing';
import {copyDraftFile, getDraftDirectory} from './draft_files';
import {createPostFromDraft} from './post_publishing';

// In UTF-16 code units. It exceeds a post's limit, so that a long paste can be shortened in the
// composer, and it bounds the size of the draft's AsyncStorage row.
export const MAX_DRAFT_TEXT_LENGTH = 5 * MAX_POST_TEXT_LENGTH;

const CANCELLATION_CODES = ['export_cancelled', 'transfer_cancelled'];

export const PostDraft = types
  .model('PostDraft', {
    classroom_id: types.identifier,
    author_uid: types.string,
    text: '',
    // Each is {path, file_name, mime_type, notebook_id}. notebook_id is null for a photo.
    attachments: types.array(types.frozen()),
    upload_urls_by_path: types.map(types.string),
    // Gives two posts with equal content different idempotency keys.
    nonce: types.string,
  })
  .volatile(() => ({
    // The running task, 'attach' or 'send', with its progress from 0 to 1.
    task_name: null,
    progress: 0,
    // {taskName, error} of the last task, if it failed. taskName is null for a refused edit.
    failure: null,
  }))
  .views(self => ({
    get has_content() {
      return hasVisibleText(self.text) || self.attachments.length > 0;
    },
    get is_busy() {
      return self.task_name !== null;
    },
    // True while a PDF is created or a file is uploaded. The post's own request cannot be recalled.
    get can_cancel() {
      return self.task_name === 'send'
        ? self.attachments.some(({path}) => !self.upload_urls_by_path.has(path))
        : self.progress > 0;
    },
  }))
  .actions(self => {
    const services = getEnv(self);
    const {crypto, files, imagePicker} = services;
    const classroomId = self.classroom_id;
    let taskController = null;

    function isDiscarded() {
      return !isAlive(self) || !hasParent(self);
    }

    function deletePath(path) {
      return files.deletePath(path).catch(console.error);
    }

    // Resolves to the task's result, or to undefined if task(signal) fails or is cancelled.
    async function runTask(taskName, task) {
      if (isDiscarded() || self.is_busy) {
        return undefined;
      }
      let failure = null;
      self.setTaskState(taskName, null);
      taskController = new AbortController();
      try {
        return await task(taskController.signal);
      } catch (error) {
        if (!CANCELLATION_CODES.includes(error.code)) {
          failure = {taskName, error};
        }
        return undefined;
      } finally {
        if (!isDiscarded()) {
          self.setTaskState(null, failure);
        }
      }
    }

    function assertAttachmentCapacity() {
      if (self.attachments.length >= MAX_ATTACHMENTS_PER_POST) {
        throw new AppError(
          'too_many_attachments',
          `The draft already has ${MAX_ATTACHMENTS_PER_POST} attachments`,
        );
      }
    }

    // Attaches every acceptable source before it reports one that is not.
    async function attachFiles(sources) {
      let lastError = null;
      for (const source of sources) {
        try {
          const attachment = await copyDraftFile(services, classroomId, source);
          if (isDiscarded()) {
            await deletePath(attachment.path);
          } else {
            self.addAttachment(attachment);
          }
        } catch (error) {
          lastError = error;
        }
        await deletePath(source.path);
      }
      if (lastError) {
        throw lastError;
      }
    }

    // A note's notebook can lock between attaching its PDF and sending it.
    async function requestAttachmentAccess() {
      const {lock} = getRoot(self);
      for (const {notebook_id} of [...self.attachments]) {
        if (
          lock.isClosed(notebook_id) &&
          !(await lock.requestAccess(notebook_id))
        ) {
          return false;
        }
      }
      return true;
    }

    return {
      setText(text) {
        if (text.length > MAX_DRAFT_TEXT_LENGTH) {
          const error = new AppError(
            'post_too_long',
            `text.length ${text.length} exceeds ${MAX_DRAFT_TEXT_LENGTH}`,
          );
          self.failure = {taskName: null, error};
          return;
        }
        self.text = text;
        self.failure = null;
      },
      appendLines(lines) {
        const existingLines = self.text.split('\n');
        const newLines = lines.filter(line => !existingLines.includes(line));
        self.setText(
          [self.text.trimEnd(), ...newLines]
            .filter(Boolean)
            .map(line => `${line}\n`)
            .join(''),
        );
      },
      setTaskState(taskName, failure) {
        self.task_name = taskName;
        self.progress = 0;
        self.failure = failure;
      },
      setProgress(fraction) {
        self.progress = fraction;
      },
      cancelTask() {
        taskController?.abort();
      },

      attachImages() {
        return runTask('attach', async () => {
          assertAttachmentCapacity();
          const images = await imagePicker.pickImages({
            maxCount: MAX_ATTACHMENTS_PER_POST - self.attachments.length,
            maxEdgePx: MAX_IMAGE_EDGE_PX,
          });
          await attachFiles(images);
        });
      },
      // Resolves to the number of the note's images that are missing from the PDF.
      attachNote(noteId) {
        return runTask('attach', async signal => {
          assertAttachmentCapacity();
          const {library, pdf_export: pdfExport} = getRoot(self);
          const notebookId = library.getNote(noteId)?.notebook_id;
          const pdfFile = await pdfExport.createPdfFile({
            noteId,
            signal,
            onProgress: self.setProgress,
          });
          await attachFiles([
            {...pdfFile, mimeType: 'application/pdf', notebookId},
          ]);
          return pdfFile.missingImageCount;
        });
      },
      addAttachment(attachment) {
        self.attachments.push(attachment);
      },
      removeAttachment(path) {
        self.attachments = self.attachments.filter(
          attachment => attachment.path !== path,
        );
        self.upload_urls_by_path.delete(path);
        self.failure = null;
        deletePath(path);
      },

      // Resolves to the post, or to undefined if the draft is kept.
      sendPost() {
        return runTask('send', async signal => {
          const {classrooms} = getRoot(self);
          const {api, feeds} = classrooms;
          const {text} = self;
          const postText = parseInput(postTextSchema, text);
          if (!(await requestAttachmentAccess())) {
            return undefined;
          }
          const post = await classrooms.runMemberRequest(classroomId, () =>
            createPostFromDraft(self, api, postText, signal),
          );
          feeds.addPost(post);
          await self.clearSentContent(text);
          return post;
        });
      },
      recordUpload(path, url) {
        self.upload_urls_by_path.set(path, url);
      },
      clearUploads() {
        self.upload_urls_by_path.clear();
      },
      startNewPost() {
        self.clearUploads();
        self.nonce = crypto.createUuid();
      },
      // Keeps what the user typed while the post was being sent.
      clearSentContent(sentText) {
        if (self.text.startsWith(sentText)) {
          self.text = self.text.slice(sentText.length).trimStart();
        }
        self.attachments.clear();
        self.startNewPost();
        return deletePath(getDraftDirectory(classroomId));
      },
    };
  });
