// Messages are required on demand, so launch evaluates only the active language's file.
export const LANGUAGES = {
  en: {name: 'English', loadMessages: () => require('./en.json')},
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function getLanguageCode(languageTag) {
  const [language, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (language === 'zh') {
    const isTraditional =
      !subtags.includes('hans') &&
      subtags.some(subtag => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  // Android before 15 can report Indonesian by its withdrawn code.
  return language === 'in' ? 'id' : language;
}

// Returns the first supported language among the device's BCP 47 tags, or English.
export function matchLanguage(languageTags) {
  return (
    languageTags
      .map(getLanguageCode)
      .find(code => LANGUAGE_CODES.includes(code)) ?? 'en'
  );
}

export function isRtlLanguage(languageCode) {
  return languageCode === 'ar';
}
