import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_HEIGHT = 740;

/** Whether the window is too short for the regular layout. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
}
