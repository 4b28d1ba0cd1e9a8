const NATIVE_DIGIT_LANGUAGES = ['ar', 'bn'];

// Video times always use Latin digits, so the numbers and dates beside them do too.
export function getFormatLocale(languageCode) {
  return NATIVE_DIGIT_LANGUAGES.includes(languageCode)
    ? `${languageCode}-u-nu-latn`
    : languageCode;
}
