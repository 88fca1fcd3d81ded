import {Platform} from 'react-native';

// Neither a sheet nor a picker reports the end of its dismissal.
const SHEET_DISMISSAL_MS = 300;
const PICKER_DISMISSAL_MS = 500;

async function waitOnIos(delayMs) {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
}

/**
 * Keeps `openPicker` apart from the sheets before and after it. iOS presents a picker on the top
 * modal: if that is a closing sheet, it dismisses the picker instead and leaves the screen blocked.
 */
export async function presentPicker(openPicker) {
  await waitOnIos(SHEET_DISMISSAL_MS);
  const result = await openPicker();
  await waitOnIos(PICKER_DISMISSAL_MS);
  return result;
}
