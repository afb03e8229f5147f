import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACE } from '../theme/tokens';

/** Returns {width, onLayout} for a drawing. Until it is measured, width is that of a card's content. */
export function useLayoutWidth() {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || Math.min(windowWidth, MAX_CONTENT_WIDTH) - 4 * SPACE.lg,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
