import {Platform} from 'react-native';
import {createSound} from 'react-native-nitro-sound';
import {createAndroidRecorder} from './android_recorder';
import {FILE_EXTENSION} from './capture';
import {createIosRecorder} from './ios_recorder';

export function createRecorder() {
  const createPlatformRecorder =
    Platform.OS === 'ios' ? createIosRecorder : createAndroidRecorder;
  return {
    fileExtension: FILE_EXTENSION,
    ...createPlatformRecorder(createSound()),
  };
}
