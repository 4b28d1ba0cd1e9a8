import {ERROR_CODES} from '@scrawlback/common/error_codes.js';
import {
  activateLanguage,
  createI18n,
  translateError,
} from '../../src/locales/i18n';

const i18n = createI18n();
activateLanguage(i18n, 'en');

it.each(ERROR_CODES)('has a complete message for the error code %s', code => {
  const message = translateError(i18n, {code});

  expect(message).not.toBe(i18n.t('errors.unexpected'));
  expect(message).not.toMatch(/\{\{|NaN|undefined/);
});
