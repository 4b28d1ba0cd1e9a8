// Platforms disagree on Arabic's default digits. Video times always use Latin ones, so numbers and
// dates beside them do too.
export function getFormatLocale(languageCode) {
  return languageCode === 'ar' ? 'ar-u-nu-latn' : languageCode;
}
