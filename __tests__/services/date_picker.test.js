import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import DatePicker from '../../src/services/date_picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));

const INITIAL_DATE = new Date(2027, 2, 3);
const CHOSEN_DATE = new Date(2027, 2, 5);

function buildPicker(onChange) {
  return <DatePicker mode="date" value={INITIAL_DATE} onChange={onChange} />;
}

afterEach(() => jest.clearAllMocks());

test('the inline picker on iOS reports the chosen date', () => {
  const onChange = jest.fn();
  render(buildPicker(onChange));

  fireEvent(screen.root, 'valueChange', {}, CHOSEN_DATE);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
});

test('the dialog on Android reports the chosen date', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  render(buildPicker(onChange));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, CHOSEN_DATE);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
});

test('the dialog on Android is not reset by a render with a new callback', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(buildPicker(jest.fn()));

  screen.rerender(buildPicker(jest.fn()));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
