import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 350;

/** Whether the window, measured in the user's text size, is narrower than minWidth points. */
export function useIsCompact(minWidth = COMPACT_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
