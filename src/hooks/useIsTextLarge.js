import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns true when the system's text size is too large for three columns. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
