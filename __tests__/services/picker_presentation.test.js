import {Platform} from 'react-native';
import {presentPicker} from '../../src/services/picker_presentation';

jest.useFakeTimers();

test('on iOS a picker opens only after a closing sheet has gone', async () => {
  const openPicker = jest.fn();

  presentPicker(openPicker);

  await jest.advanceTimersByTimeAsync(100);
  expect(openPicker).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(openPicker).toHaveBeenCalled();
});

test('on iOS the result waits for the picker to be dismissed', async () => {
  const onResult = jest.fn();

  presentPicker(async () => 'photo').then(onResult);

  await jest.advanceTimersToNextTimerAsync();
  expect(onResult).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onResult).toHaveBeenCalledWith('photo');
});

test('on Android a picker needs no delay', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await presentPicker(async () => 'photo')).toBe('photo');
});
