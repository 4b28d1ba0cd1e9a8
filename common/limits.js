const MEBIBYTE = 1024 * 1024;

export const PLAYLIST_PAGE_SIZE = 50;
export const MAX_PLAYLIST_VIDEOS = 500;

// Text lengths count Unicode code points, so an emoji counts once.
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_CLASSROOM_NAME_LENGTH = 60;
export const MAX_POST_TEXT_LENGTH = 2000;

export const MAX_IMAGE_EDGE_PX = 2048;
export const MAX_ATTACHMENTS_PER_POST = 5;
export const MAX_ATTACHMENT_MEGABYTES = 10;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * MEBIBYTE;
export const STORAGE_QUOTA_MEGABYTES = 1024;
export const STORAGE_QUOTA_BYTES = STORAGE_QUOTA_MEGABYTES * MEBIBYTE;
