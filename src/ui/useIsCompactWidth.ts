import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 360;

/** True on the smallest phones, and on others with display zoom. */
export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width < REGULAR_MIN_WIDTH;
}
