import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

// About 270 dpi for a whole A4 page. A full-size photo only costs more memory.
const MAX_SIDE_PIXELS = 3200;
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
};
const NO_SELECTION_LIMIT = 0;

/** The caller must hold the camera permission when `source` is 'camera'. */
export async function pickPhotos(source) {
  const {assets = [], errorCode} =
    source === 'camera'
      ? await launchCamera({...PHOTO_OPTIONS, presentationStyle: 'fullScreen'})
      : await launchImageLibrary({
          ...PHOTO_OPTIONS,
          selectionLimit: NO_SELECTION_LIMIT,
        });
  if (errorCode) {
    throw new Error(
      `Picking from source=${source} failed with errorCode=${errorCode}`,
    );
  }
  return assets.map(({uri}) => uri);
}
