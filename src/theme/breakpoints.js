import {useWindowDimensions} from 'react-native';

const WIDE_MIN_WIDTH = 740;
const WIDE_MIN_HEIGHT = 480;
const LARGE_TEXT_MIN_SCALE = 1.3;
const COMPACT_MAX_WIDTH = 350;
const SHORT_MAX_HEIGHT = 640;

/** True on tablets and desktop windows, but not on a phone in landscape. */
export function useIsWideLayout() {
  const {width, height} = useWindowDimensions();
  return width >= WIDE_MIN_WIDTH && height >= WIDE_MIN_HEIGHT;
}

/** True on the smallest phones, and on any phone in landscape. */
export function useIsShortLayout() {
  return useWindowDimensions().height < SHORT_MAX_HEIGHT;
}

/** True when text is so large that side-by-side labels have to stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
}

/** True when a line holds little text, because of a narrow window or a large font scale. */
export function useIsCompactLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < COMPACT_MAX_WIDTH;
}
