export function listAttachmentIndexes(post, kind) {
  return post.attachments.flatMap((attachment, index) =>
    attachment.kind === kind ? [index] : [],
  );
}

// An image has no fileName, and a PDF has one only if its uploader gave it.
export function getAttachmentName({fileName, contentType}) {
  return fileName ?? `Scrawlback.${contentType.split('/').pop()}`;
}
