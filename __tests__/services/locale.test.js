import {I18nManager} from 'react-native';
import {locale} from '../../src/services/locale';

jest.mock('react-native-localize', () => require('react-native-localize/mock'));

test('lists the language tags in order of preference', () => {
  expect(locale.getLanguageTags()).toEqual(['en-US', 'fr-FR']);
});

test('only a change of direction needs a restart', () => {
  expect(locale.setRightToLeft(false)).toBe(false);
  expect(locale.setRightToLeft(true)).toBe(true);
});

test('a left-to-right language overrides a right-to-left device', () => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');

  locale.setRightToLeft(false);

  expect(allowRTL).toHaveBeenLastCalledWith(false);
});
