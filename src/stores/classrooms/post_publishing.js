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

async function uploadAndCreatePost(draft, api, text, signal) {
  const attachments = await uploadAttachments(draft, api, signal);
  return api.createPost(
    draft.classroom_id,
    {text, attachments},
    draft.idempotency_key,
  );
}

function matchesDraft(post, draft, text) {
  return (
    post.text === text &&
    post.attachments.length === draft.attachments.length &&
    draft.attachments.every(
      ({path}, index) =>
        draft.upload_urls_by_path.get(path) === post.attachments[index].url,
    )
  );
}

// Resolves to the one post that holds the draft's content, whatever earlier attempts stored.
// signal cancels the uploads.
export async function createPostFromDraft(draft, api, text, signal) {
  try {
    const post = await uploadAndCreatePost(draft, api, text, signal);
    // Any other post came from an attempt whose response was lost. The user has changed the draft
    // since, and classmates may have read that post, so it stays and the draft becomes a new one.
    if (matchesDraft(post, draft, text)) {
      return post;
    }
  } catch (error) {
    // The server deletes an upload that stays unattached for a day.
    if (error.code !== 'attachment_invalid') {
      throw error;
    }
  }
  draft.resetAttempt();
  return uploadAndCreatePost(draft, api, text, signal);
}
