import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {MAX_PHOTO_COUNT} from '../utils/limits';
import {presentPicker} from './picker_presentation';

// About 270 dpi for a whole A4 page. A full-size photo only costs more memory.
const MAX_SIDE_PIXELS = 3200;
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
};

const PICKERS = {
  camera: () =>
    launchCamera({...PHOTO_OPTIONS, presentationStyle: 'fullScreen'}),
  gallery: () =>
    launchImageLibrary({...PHOTO_OPTIONS, selectionLimit: MAX_PHOTO_COUNT}),
};

/** The caller must hold the camera permission when `source` is 'camera'. */
export async function pickPhotos(source) {
  const {assets = [], errorCode} = await presentPicker(PICKERS[source]);
  if (errorCode) {
    throw new Error(
      `Picking from source=${source} failed with errorCode=${errorCode}`,
    );
  }
  return assets.map(({uri}) => uri);
}
