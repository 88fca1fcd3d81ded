import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {pickPhotos} from '../../src/services/photo_picker';
import {MAX_PHOTO_COUNT} from '../../src/utils/limits';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('../../src/services/picker_presentation', () => ({
  presentPicker: openPicker => openPicker(),
}));

test('the gallery returns every chosen photo in order', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///1.jpg'}, {uri: 'file:///2.jpg'}],
  });

  expect(await pickPhotos('gallery')).toEqual([
    'file:///1.jpg',
    'file:///2.jpg',
  ]);
});

test('cancelling returns no photos', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await pickPhotos('camera')).toEqual([]);
});

test('a response with an error code rejects', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(pickPhotos('camera')).rejects.toThrow('camera_unavailable');
});

test('the gallery offers no more photos than a document can have', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await pickPhotos('gallery');

  expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(
    MAX_PHOTO_COUNT,
  );
});
