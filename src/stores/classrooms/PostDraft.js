import {getEnv, getRoot, hasParent, isAlive, types} from 'mobx-state-tree';
import {
  hasVisibleText,
  postTextSchema,
} from '@scrawlback/common/input_rules.js';
import {MAX_ATTACHMENTS_PER_POST} from '@scrawlback/common/limits.js';
import {AppError} from '../../utils/app_error';
import {parseInput} from '../../utils/input_parsing';
import {copyDraftFile, getDraftDirectory} from './draft_files';
import {publishDraft} from './post_publishing';

const MAX_IMAGE_EDGE_PX = 2048;

export const PostDraft = types
  .model('PostDraft', {
    classroom_id: types.identifier,
    text: '',
    // Each is {path, file_name, mime_type}.
    attachments: types.array(types.frozen()),
    upload_urls_by_path: types.map(types.string),
    idempotency_key: types.string,
  })
  .volatile(() => ({
    // The running task, 'attach' or 'send', with its progress from 0 to 1.
    task_name: null,
    progress: 0,
    // {taskName, error} of the last task, if it failed.
    failure: null,
  }))
  .views(self => ({
    get has_content() {
      return hasVisibleText(self.text) || self.attachments.length > 0;
    },
    get is_busy() {
      return self.task_name !== null;
    },
  }))
  .actions(self => {
    const services = getEnv(self);
    const {crypto, files, imagePicker} = services;
    const classroomId = self.classroom_id;

    function isDiscarded() {
      return !isAlive(self) || !hasParent(self);
    }

    function deletePath(path) {
      return files.deletePath(path).catch(console.error);
    }

    // Resolves to the task's result, or to undefined after recording its failure.
    async function runTask(taskName, task) {
      if (isDiscarded() || self.is_busy) {
        return undefined;
      }
      let failure = null;
      self.setTaskState(taskName, null);
      try {
        return await task();
      } catch (error) {
        failure = {taskName, error};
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

    return {
      setText(text) {
        self.text = text;
      },
      appendLines(lines) {
        const existingLines = self.text.split('\n');
        const newLines = lines.filter(line => !existingLines.includes(line));
        self.text = [self.text.trimEnd(), ...newLines]
          .filter(Boolean)
          .map(line => `${line}\n`)
          .join('');
      },
      setTaskState(taskName, failure) {
        self.task_name = taskName;
        self.progress = 0;
        self.failure = failure;
      },
      setProgress(fraction) {
        self.progress = fraction;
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
        return runTask('attach', async () => {
          assertAttachmentCapacity();
          const pdfFile = await getRoot(self).pdf_export.createPdfFile({
            noteId,
            onProgress: self.setProgress,
          });
          await attachFiles([{...pdfFile, mimeType: 'application/pdf'}]);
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
        return runTask('send', async () => {
          const {classrooms} = getRoot(self);
          const {text} = self;
          const post = await classrooms.runMemberRequest(classroomId, () =>
            publishDraft(
              self,
              classrooms.api,
              parseInput(postTextSchema, text),
            ),
          );
          classrooms.feeds.addPost(post);
          await self.clearSentContent(text);
          return post;
        });
      },
      recordUpload(path, url) {
        self.upload_urls_by_path.set(path, url);
      },
      resetAttempt() {
        self.upload_urls_by_path.clear();
        self.idempotency_key = crypto.createUuid();
      },
      // Keeps what the user typed while the post was being sent.
      clearSentContent(sentText) {
        if (self.text.startsWith(sentText)) {
          self.text = self.text.slice(sentText.length).trimStart();
        }
        self.attachments.clear();
        self.resetAttempt();
        return deletePath(getDraftDirectory(classroomId));
      },
    };
  });
