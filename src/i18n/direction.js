import {useTranslation} from 'react-i18next';
import {isRightToLeft} from './languages';

export function useLayoutDirection() {
  const {i18n} = useTranslation();
  return isRightToLeft(i18n.language) ? 'rtl' : 'ltr';
}
