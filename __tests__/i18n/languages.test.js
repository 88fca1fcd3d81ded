import {CATALOG_LOADERS} from '../../src/i18n/catalogs';
import {
  LANGUAGES,
  matchLanguage,
  searchLanguages,
} from '../../src/i18n/languages';
import {getTypeStyle} from '../../src/theme/typography';

test('each of the 49 languages has a catalog', () => {
  expect(LANGUAGES).toHaveLength(49);
  expect(Object.keys(CATALOG_LOADERS)).toEqual(LANGUAGES.map(({code}) => code));
});

test.each([
  [['pt-BR'], 'pt'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['cy-GB', 'fr-FR'], 'fr'],
  [['cy-GB'], 'en'],
])('the device tags %j match %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});

test.each(['francais', 'FRENCH'])('the query %s finds French', query => {
  expect(searchLanguages(query).map(({code}) => code)).toEqual(['fr']);
});

test.each([
  ['“Tiếng Việt” – 5 €', 'Newsreader-Medium'],
  ['Русский', undefined],
  ['Plan 日本語', undefined],
])('the title %s has the font family %s', (text, expected) => {
  expect(getTypeStyle('title', text).fontFamily).toBe(expected);
});
