import {inviteCodeSchema} from '@scrawlback/common/input_rules.js';
import {activateLanguage, createI18n} from '../../src/locales/i18n';
import {LANGUAGE_CODES} from '../../src/locales/languages';

it.each(LANGUAGE_CODES)(
  'reads the code, not the classroom name, from a pasted invitation in %s',
  languageCode => {
    const i18n = createI18n();
    activateLanguage(i18n, languageCode);

    const invitation = i18n.t('members.inviteMessage', {
      name: 'CHEM23',
      code: '5KM63L',
    });

    expect(inviteCodeSchema.parse(invitation)).toBe('5KM63L');
  },
);

it.each([
  'Join “Physics” in Scrawlback with the code 5KM63L, it’s for Monday',
  'Join "CHEM23" in Scrawlback with the code 5KM63L',
  'URGENT: Join “Physics” in Scrawlback with the code 5KM63L THANKS',
  'Join “Scrawlback CHEM23” in Scrawlback with the code 5KM63L',
  'Scrawlback’te "CHEM23" adlı sınıfa şu kodla katılın: 5KM63L',
  'The code is “5KM63L”',
])('reads the code from the message: %s', message => {
  expect(inviteCodeSchema.parse(message)).toBe('5KM63L');
});
