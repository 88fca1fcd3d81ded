import {normalizeSearchText} from '../utils/search_text';

export const DEFAULT_LANGUAGE = 'en';

// Names are listed here because Hermes has no Intl.DisplayNames.
export const LANGUAGES = [
  {code: 'ar', name: 'العربية', englishName: 'Arabic'},
  {code: 'az', name: 'Azərbaycanca', englishName: 'Azerbaijani'},
  {code: 'bg', name: 'Български', englishName: 'Bulgarian'},
  {code: 'bn', name: 'বাংলা', englishName: 'Bengali'},
  {code: 'bs', name: 'Bosanski', englishName: 'Bosnian'},
  {code: 'ca', name: 'Català', englishName: 'Catalan'},
  {code: 'cs', name: 'Čeština', englishName: 'Czech'},
  {code: 'da', name: 'Dansk', englishName: 'Danish'},
  {code: 'de', name: 'Deutsch', englishName: 'German'},
  {code: 'el', name: 'Ελληνικά', englishName: 'Greek'},
  {code: 'en', name: 'English', englishName: 'English'},
  {code: 'es', name: 'Español', englishName: 'Spanish'},
  {code: 'et', name: 'Eesti', englishName: 'Estonian'},
  {code: 'fa', name: 'فارسی', englishName: 'Persian'},
  {code: 'fi', name: 'Suomi', englishName: 'Finnish'},
  {code: 'fr', name: 'Français', englishName: 'French'},
  {code: 'gu', name: 'ગુજરાતી', englishName: 'Gujarati'},
  {code: 'he', name: 'עברית', englishName: 'Hebrew'},
  {code: 'hi', name: 'हिन्दी', englishName: 'Hindi'},
  {code: 'hr', name: 'Hrvatski', englishName: 'Croatian'},
  {code: 'hu', name: 'Magyar', englishName: 'Hungarian'},
  {code: 'id', name: 'Bahasa Indonesia', englishName: 'Indonesian'},
  {code: 'is', name: 'Íslenska', englishName: 'Icelandic'},
  {code: 'it', name: 'Italiano', englishName: 'Italian'},
  {code: 'ja', name: '日本語', englishName: 'Japanese'},
  {code: 'kn', name: 'ಕನ್ನಡ', englishName: 'Kannada'},
  {code: 'ko', name: '한국어', englishName: 'Korean'},
  {code: 'lt', name: 'Lietuvių', englishName: 'Lithuanian'},
  {code: 'lv', name: 'Latviešu', englishName: 'Latvian'},
  {code: 'ml', name: 'മലയാളം', englishName: 'Malayalam'},
  {code: 'ms', name: 'Bahasa Melayu', englishName: 'Malay'},
  {code: 'nl', name: 'Nederlands', englishName: 'Dutch'},
  {code: 'pl', name: 'Polski', englishName: 'Polish'},
  {code: 'pt', name: 'Português', englishName: 'Portuguese'},
  {code: 'ro', name: 'Română', englishName: 'Romanian'},
  {code: 'ru', name: 'Русский', englishName: 'Russian'},
  {code: 'sk', name: 'Slovenčina', englishName: 'Slovak'},
  {code: 'sl', name: 'Slovenščina', englishName: 'Slovenian'},
  {code: 'sq', name: 'Shqip', englishName: 'Albanian'},
  {code: 'sr', name: 'Српски', englishName: 'Serbian'},
  {code: 'sv', name: 'Svenska', englishName: 'Swedish'},
  {code: 'ta', name: 'தமிழ்', englishName: 'Tamil'},
  {code: 'te', name: 'తెలుగు', englishName: 'Telugu'},
  {code: 'th', name: 'ไทย', englishName: 'Thai'},
  {code: 'tr', name: 'Türkçe', englishName: 'Turkish'},
  {code: 'uk', name: 'Українська', englishName: 'Ukrainian'},
  {code: 'vi', name: 'Tiếng Việt', englishName: 'Vietnamese'},
  {code: 'zh-Hans', name: '简体中文', englishName: 'Chinese (Simplified)'},
  {code: 'zh-Hant', name: '繁體中文', englishName: 'Chinese (Traditional)'},
];

const LANGUAGES_BY_CODE = new Map(
  LANGUAGES.map(language => [language.code, language]),
);
const RIGHT_TO_LEFT_CODES = ['ar', 'fa', 'he'];
const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'HK', 'MO', 'TW'];

/** Returns the language's own name, or `code` when it is not one of LANGUAGES. */
export function getLanguageName(code) {
  return LANGUAGES_BY_CODE.get(code)?.name ?? code;
}

export function isRightToLeft(code) {
  return RIGHT_TO_LEFT_CODES.includes(code);
}

/** Reduces a BCP 47 tag to a language code: "pt-BR" to "pt", "zh-TW" to "zh-Hant". */
export function getLanguageCode(languageTag) {
  const [language, scriptOrRegion] = languageTag.split('-');
  if (language !== 'zh') {
    return language;
  }
  return TRADITIONAL_CHINESE_SUBTAGS.includes(scriptOrRegion)
    ? 'zh-Hant'
    : 'zh-Hans';
}

/** Returns the first supported language among `languageTags`, else DEFAULT_LANGUAGE. */
export function matchLanguage(languageTags) {
  return (
    languageTags
      .map(getLanguageCode)
      .find(code => LANGUAGES_BY_CODE.has(code)) ?? DEFAULT_LANGUAGE
  );
}

/** Returns the languages whose own or English name contains `query`, sorted by own name. */
export function searchLanguages(query) {
  const searchText = normalizeSearchText(query);
  return LANGUAGES.filter(({name, englishName}) =>
    normalizeSearchText(`${name} ${englishName}`).includes(searchText),
  ).sort((first, second) => first.name.localeCompare(second.name));
}
