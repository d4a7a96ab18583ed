import { useWindowDimensions } from 'react-native';

/** The two largest standard sizes of iOS are 1.24 and 1.35. */
const MIN_LARGE_FONT_SCALE = 1.3;

/** True when texts no longer fit side by side. Rows then stack, and drop their decoration. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
