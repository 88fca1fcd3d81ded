import 'intl-pluralrules';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {CATALOG_LOADERS} from './catalogs';
import {configureFormatters, formatNumber} from './formatters';
import {DEFAULT_LANGUAGE, getLanguageCode} from './languages';

// Formats every numeric placeholder for the locale, so catalogs need no format hints.
const placeholderFormatter = {
  type: 'formatter',
  init() {},
  format: value => (typeof value === 'number' ? formatNumber(value) : value),
};

i18next
  .use(initReactI18next)
  .use(placeholderFormatter)
  .init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: {
      [DEFAULT_LANGUAGE]: {translation: CATALOG_LOADERS[DEFAULT_LANGUAGE]()},
    },
    interpolation: {escapeValue: false, alwaysFormat: true},
  });

/**
 * Loads the catalog for `code` and makes it current. Formats follow the device's
 * region when the device lists that language, such as "en-GB" for "en".
 */
export function activateLanguage(code, localeService) {
  const deviceTag = localeService
    .getLanguageTags()
    .find(tag => getLanguageCode(tag) === code);
  configureFormatters({
    locale: deviceTag ?? code,
    uses24HourClock: localeService.uses24HourClock(),
  });
  if (!i18next.hasResourceBundle(code, 'translation')) {
    i18next.addResourceBundle(code, 'translation', CATALOG_LOADERS[code]());
  }
  i18next.changeLanguage(code);
}

export default i18next;
