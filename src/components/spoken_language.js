import {useTranslation} from 'react-i18next';
import {getLanguageName} from '../i18n/languages';
import {useTheme} from '../theme';
import {useStore} from './app_context';
import {openSheet} from './sheets/sheet';

/** Returns the name of the spoken language `code`, which may be "auto", and a function that picks another. */
export function useSpokenLanguage(code, onChange) {
  const {t} = useTranslation();
  const {settings} = useStore();
  const {colorScheme} = useTheme();

  async function pickLanguage() {
    const pickedCode = await openSheet('languagePicker', {
      colorScheme,
      title: t('recorder.spokenLanguage'),
      autoLabel: t('recorder.auto'),
      selectedCode: code,
      availableCodes: settings.serverLanguages?.spoken,
    });
    if (pickedCode) {
      onChange(pickedCode);
    }
  }

  return {
    languageName: code === 'auto' ? t('recorder.auto') : getLanguageName(code),
    pickLanguage,
  };
}
