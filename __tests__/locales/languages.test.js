import {matchLanguage} from '../../src/locales/languages';

it.each([
  [['de-AT'], 'de'],
  [['pt-BR'], 'pt'],
  [['pt_PT'], 'pt'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['in-ID'], 'id'],
  [['fi-FI', 'sv-FI'], 'sv'],
  [['he-IL'], 'en'],
  [[], 'en'],
])('matches the device languages %j to %s', (languageTags, expectedCode) => {
  expect(matchLanguage(languageTags)).toBe(expectedCode);
});
