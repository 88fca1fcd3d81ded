import {I18nManager} from 'react-native';
import {getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';

export const locale = {
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
  getTimeZone,
  uses24HourClock,

  /** Returns whether the app must restart before the direction applies. */
  setRightToLeft(isRightToLeft) {
    // Without `allowRTL(false)`, an Arabic phone would mirror an English app.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    return I18nManager.isRTL !== isRightToLeft;
  },
};
