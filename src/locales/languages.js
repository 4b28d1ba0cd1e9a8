// Messages are required on demand, so launch evaluates only the active language's file.
export const LANGUAGES = {
  id: {name: 'Bahasa Indonesia', loadMessages: () => require('./id.json')},
  cs: {name: 'Čeština', loadMessages: () => require('./cs.json')},
  da: {name: 'Dansk', loadMessages: () => require('./da.json')},
  de: {name: 'Deutsch', loadMessages: () => require('./de.json')},
  en: {name: 'English', loadMessages: () => require('./en.json')},
  es: {name: 'Español', loadMessages: () => require('./es.json')},
  fr: {name: 'Français', loadMessages: () => require('./fr.json')},
  it: {name: 'Italiano', loadMessages: () => require('./it.json')},
  nl: {name: 'Nederlands', loadMessages: () => require('./nl.json')},
  pl: {name: 'Polski', loadMessages: () => require('./pl.json')},
  pt: {name: 'Português', loadMessages: () => require('./pt.json')},
  sv: {name: 'Svenska', loadMessages: () => require('./sv.json')},
  vi: {name: 'Tiếng Việt', loadMessages: () => require('./vi.json')},
  tr: {name: 'Türkçe', loadMessages: () => require('./tr.json')},
  ru: {name: 'Русский', loadMessages: () => require('./ru.json')},
  uk: {name: 'Українська', loadMessages: () => require('./uk.json')},
  ar: {name: 'العربية', loadMessages: () => require('./ar.json')},
  hi: {name: 'हिन्दी', loadMessages: () => require('./hi.json')},
  bn: {name: 'বাংলা', loadMessages: () => require('./bn.json')},
  th: {name: 'ไทย', loadMessages: () => require('./th.json')},
  ko: {name: '한국어', loadMessages: () => require('./ko.json')},
  ja: {name: '日本語', loadMessages: () => require('./ja.json')},
  'zh-Hans': {name: '简体中文', loadMessages: () => require('./zh-Hans.json')},
  'zh-Hant': {name: '繁體中文', loadMessages: () => require('./zh-Hant.json')},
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
