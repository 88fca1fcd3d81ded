import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {pickFile} from '../../src/services/file_picker';
import * as fs from '../../test/native_mocks/file_system';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native_mocks/file_system'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('../../src/services/picker_presentation', () => ({
  presentPicker: openPicker => openPicker(),
}));

function mockIosPick() {
  jest.replaceProperty(Platform, 'OS', 'ios');
  fs.contents.set('/inbox/Team call.m4a', 'audio');
  pick.mockResolvedValue([{uri: 'file:///inbox/Team%20call.m4a'}]);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  fs.resetFileSystem();
  pick.mockResolvedValue([
    {uri: 'content://documents/1', name: 'Call.m4a', size: 5},
  ]);
});

test('cancelling returns null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickFile('audio')).toBeNull();
});

test('the date is read from a percent-encoded file URI', async () => {
  mockIosPick();

  expect(await pickFile('audio')).toMatchObject({
    modifiedAt: '2027-03-03T10:00:00.000Z',
  });
});

test('a content URI has a name and a size but no date', async () => {
  expect(await pickFile('audio')).toMatchObject({
    name: 'Call.m4a',
    size: 5,
    modifiedAt: null,
  });
});

test('the copy is kept in the media directory', async () => {
  fs.contents.set('/caches/1/a.m4a', 'audio');
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///caches/1/a.m4a'},
  ]);
  const file = await pickFile('audio');

  await file.keepCopy('a.m4a');

  expect([...fs.contents.keys()]).toEqual(['/documents/media/a.m4a']);
});

test('a copy that resolves with an error status rejects', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);
  const file = await pickFile('audio');

  await expect(file.keepCopy('a.m4a')).rejects.toThrow('ENOSPC');
});

test('a file can be kept after iOS has deleted its temporary copy', async () => {
  mockIosPick();
  const file = await pickFile('audio');
  await fs.unlink('/inbox');

  await file.keepCopy('a.m4a');

  expect([...fs.contents.keys()]).toEqual(['/documents/media/a.m4a']);
});

test('on iOS a pick replaces an earlier file that was not kept', async () => {
  mockIosPick();
  await pickFile('audio');
  mockIosPick();

  await pickFile('audio');

  expect(fs.contents.size).toBe(1);
});
