import PluralRules from 'intl-pluralrules/plural-rules';
import appConfig from '../../app.json';
import {activateLanguage, createI18n} from '../../src/locales/i18n';
import {LANGUAGE_CODES, LANGUAGES} from '../../src/locales/languages';
import {listMessages} from '../../test/messages';

const COUNT_PLACEHOLDER = '{{count, number}}';
const SAMPLE_COUNTS = Array.from({length: 200}, (_, count) => count);

// One message per key; that of a plural key is its "other" form.
const englishMessages = listMessages(LANGUAGES.en.loadMessages()).filter(
  message => message.pluralCategory !== 'one',
);
const englishTexts = new Map(englishMessages.map(({key, text}) => [key, text]));

function formatKey({key, pluralCategory}) {
  return pluralCategory ? `${key}_${pluralCategory}` : key;
}

afterEach(() => jest.restoreAllMocks());

it('has the 24 languages that the native projects declare', () => {
  expect(LANGUAGE_CODES).toHaveLength(24);
  expect(new Set(LANGUAGE_CODES)).toEqual(
    new Set(Object.keys(appConfig.expo.locales)),
  );
});

describe.each(LANGUAGE_CODES)('%s', languageCode => {
  const pluralRules = new PluralRules(languageCode);
  const {pluralCategories} = pluralRules.resolvedOptions();
  // i18next accepts an optional "zero" form in every language.
  const messages = listMessages(LANGUAGES[languageCode].loadMessages()).filter(
    ({pluralCategory}) =>
      pluralCategory !== 'zero' || pluralCategories.includes('zero'),
  );

  // The form for a single number, such as Arabic's dual, may spell that number out.
  function listPlaceholders(text, pluralCategory) {
    const isSingleNumber =
      pluralCategory &&
      SAMPLE_COUNTS.filter(
        count => pluralRules.select(count) === pluralCategory,
      ).length === 1;
    return (text.match(/{{.*?}}/g) ?? [])
      .filter(
        placeholder => !isSingleNumber || placeholder !== COUNT_PLACEHOLDER,
      )
      .sort();
  }

  it('has every key, in exactly the plural forms of its language', () => {
    const expectedKeys = englishMessages.flatMap(({key, pluralCategory}) =>
      pluralCategory
        ? pluralCategories.map(category => `${key}_${category}`)
        : key,
    );

    const translatedKeys = messages
      .filter(({text}) => text.trim() !== '')
      .map(formatKey);

    expect(translatedKeys.sort()).toEqual(expectedKeys.sort());
  });

  it('has the same placeholders as English', () => {
    const mismatches = messages.filter(
      ({key, pluralCategory, text}) =>
        listPlaceholders(text, pluralCategory).join() !==
        listPlaceholders(englishTexts.get(key), pluralCategory).join(),
    );

    expect(mismatches).toEqual([]);
  });
});

it.each([
  [1, '1 sekunda'],
  [2, '2 sekundy'],
  [5, '5 sekund'],
])(
  'selects the Polish form for %d with the polyfill that Hermes uses',
  (count, expectedText) => {
    jest
      .spyOn(Intl, 'PluralRules')
      .mockImplementation((...parameters) => new PluralRules(...parameters));
    const i18n = createI18n();

    activateLanguage(i18n, 'pl');

    expect(i18n.t('settings.seconds', {count})).toBe(expectedText);
  },
);

it('does not use the Portuguese singular for an empty notebook', () => {
  const i18n = createI18n();

  activateLanguage(i18n, 'pt');

  expect(i18n.t('library.noteCount', {count: 0})).toBe('Nenhuma nota');
});

it.each(['ar', 'bn'])('formats %s numbers with Latin digits', languageCode => {
  const i18n = createI18n();

  activateLanguage(i18n, languageCode);

  expect(i18n.t('settings.seconds', {count: 15})).toContain('15');
});
