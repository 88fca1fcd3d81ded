import {CATALOG_LOADERS} from '../../src/i18n/catalogs';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const MARKUP = /\{\{\w+\}\}|<\/?\w+>/g;

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function loadMessages(language) {
  return new Map(flattenCatalog(CATALOG_LOADERS[language]()));
}

function listMarkup(message) {
  return [...new Set(message.match(MARKUP))].sort();
}

const englishMessages = loadMessages('en');

test('there are 49 catalogs', () => {
  expect(Object.keys(CATALOG_LOADERS)).toHaveLength(49);
});

describe.each(Object.keys(CATALOG_LOADERS))('the %s catalog', language => {
  const messages = loadMessages(language);
  const pluralRules = new Intl.PluralRules(language);

  /** A form that stands for one number alone, such as the Arabic dual, may spell that number out. */
  function isSingleNumberForm(key) {
    const counts = Array.from({length: 200}, (_, count) => count);
    return (
      counts.filter(count => key.endsWith(`_${pluralRules.select(count)}`))
        .length === 1
    );
  }

  test('has every key, in each plural form of the language', () => {
    const {pluralCategories} = pluralRules.resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap(key =>
      pluralCategories.map(name => key.replace(PLURAL_SUFFIX, `_${name}`)),
    );

    expect([...messages.keys()].sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('has the placeholders and tags of the English text', () => {
    const mismatches = [...messages].filter(([key, message]) => {
      const optionalMarkup = isSingleNumberForm(key) ? '{{count}}' : '';
      const english = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'));
      return (
        listMarkup(message + optionalMarkup).join() !==
        listMarkup(english + optionalMarkup).join()
      );
    });

    expect(mismatches).toEqual([]);
  });
});
