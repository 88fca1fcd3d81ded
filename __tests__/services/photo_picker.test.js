import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {pickPhotos} from '../../src/services/photo_picker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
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
