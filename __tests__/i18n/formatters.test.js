import i18next, {activateLanguage} from '../../src/i18n';
import {
  formatDate,
  formatDuration,
  formatFileSize,
  formatTime,
  formatTimestamp,
} from '../../src/i18n/formatters';

function activateOnDevice(code, deviceTag, uses24HourClock = false) {
  activateLanguage(code, {
    getLanguageTags: () => [deviceTag],
    uses24HourClock: () => uses24HourClock,
  });
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 2, 3)});
  activateOnDevice('en', 'en-US');
});

test('a date shows its year only outside the current one', () => {
  expect(formatDate('2027-03-05', 'short')).toBe('Mar 5');
  expect(formatDate('2028-03-05', 'short')).toBe('Mar 5, 2028');
});

test('formats follow the region and clock of the device', () => {
  activateOnDevice('en', 'en-GB', true);

  expect(formatDate('2027-03-05', 'short')).toBe('5 Mar');
  expect(formatTime(new Date(2027, 2, 5, 16, 45))).toBe('16:45');
});

test('numeric placeholders follow the interface language', () => {
  activateOnDevice('de', 'en-US');

  expect(formatFileSize(8600000)).toMatch(/^8,6/);
});

test('a catalog is loaded only when its language is activated', () => {
  expect(i18next.hasResourceBundle('ja', 'translation')).toBe(false);

  activateOnDevice('ja', 'ja-JP');

  expect(i18next.hasResourceBundle('ja', 'translation')).toBe(true);
});

test.each([
  [0, '0:00'],
  [252900, '4:12'],
  [3852000, '1:04:12'],
])('%i ms is the timestamp %s', (positionMs, expected) => {
  expect(formatTimestamp(positionMs)).toBe(expected);
});

test.each([
  [42, '42 sec'],
  [59.6, '1 min'],
  [3590, '1 h'],
  [4500, '1 h 15 min'],
])('%d s is the duration %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
