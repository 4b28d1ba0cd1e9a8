import {getEnv} from 'mobx-state-tree';

async function uploadAttachments(draft, api, signal) {
  const attachments = [...draft.attachments];
  const uploads = [];
  for (const [index, {path, file_name, mime_type}] of attachments.entries()) {
    if (!draft.upload_urls_by_path.has(path)) {
      const {url} = await api.session.uploadFile({
        path,
        fileName: file_name,
        mimeType: mime_type,
        signal,
        onProgress: fraction =>
          draft.setProgress((index + fraction) / attachments.length),
      });
      draft.recordUpload(path, url);
    }
    uploads.push({url: draft.upload_urls_by_path.get(path)});
  }
  return uploads;
}

// Sending the same content again is a retry. Changed content is a new post, because classmates may
// have read the one whose response was lost.
function computeIdempotencyKey(draft, text) {
  const paths = draft.attachments.map(attachment => attachment.path);
  const content = JSON.stringify([draft.nonce, text, paths]);
  return getEnv(draft).crypto.computeSha256(new TextEncoder().encode(content));
}

// Resolves to the one post that holds the draft's content, whatever earlier attempts stored.
// signal cancels the uploads.
export async function createPostFromDraft(draft, api, text, signal) {
  const idempotencyKey = await computeIdempotencyKey(draft, text);

  async function uploadAndCreatePost() {
    const attachments = await uploadAttachments(draft, api, signal);
    return api.createPost(
      draft.classroom_id,
      {text, attachments},
      idempotencyKey,
    );
  }

  try {
    return await uploadAndCreatePost();
  } catch (error) {
    // An upload has expired, or belongs to a post with the draft's earlier content.
    if (error.code === 'attachment_invalid') {
      draft.clearUploads();
      return uploadAndCreatePost();
    }
    // The composer reports the deletion. Sending the kept draft after that is not a retry.
    if (error.code === 'post_deleted') {
      draft.startNewPost();
    }
    throw error;
  }
}
