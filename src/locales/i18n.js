// Hermes has no Intl.PluralRules, without which i18next silently uses only "one" and "other".
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {LIMIT_BY_ERROR_CODE} from '@scrawlback/common/error_codes.js';
import {LANGUAGES} from './languages';

// Numbers use Latin digits, like video times. Hermes on iOS ignores the numberingSystem option, so
// these languages use a locale with the same separators and grouping.
const LATIN_DIGIT_LOCALES = {ar: 'en', bn: 'en-IN'};

function createNumberFormatter(languageCode, options) {
  const numberFormat = new Intl.NumberFormat(
    LATIN_DIGIT_LOCALES[languageCode] ?? languageCode,
    options,
  );
  return value => numberFormat.format(value);
}

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    resources: {},
    fallbackLng: false,
    load: 'currentOnly',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: {escapeValue: false},
  });
  i18n.services.formatter.addCached('number', createNumberFormatter);
  return i18n;
}

export function activateLanguage(i18n, languageCode) {
  if (!i18n.hasResourceBundle(languageCode, 'translation')) {
    i18n.addResourceBundle(
      languageCode,
      'translation',
      LANGUAGES[languageCode].loadMessages(),
    );
  }
  i18n.changeLanguage(languageCode);
}

export function translateError(i18n, error) {
  return i18n.t([`errors.${error.code}`, 'errors.unexpected'], {
    limit: LIMIT_BY_ERROR_CODE[error.code],
    ...error.params,
  });
}
