import {MAX_PLAYLIST_VIDEOS} from '@scrawlback/common/limits.js';

// Returns the sentences of an import's summary.
export function describeImportResult(
  {t},
  {addedCount, skippedCount, isTruncated},
) {
  return [
    addedCount > 0
      ? t('import.added', {count: addedCount})
      : t('import.nothingNew'),
    skippedCount > 0 && t('import.skipped', {count: skippedCount}),
    isTruncated && t('import.truncated', {limit: MAX_PLAYLIST_VIDEOS}),
  ].filter(Boolean);
}
