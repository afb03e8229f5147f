import { Children } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Row } from './Stack';

const MIN_TWO_COLUMN_WIDTH = 280;

/** Two columns of cards, or one at a large text size. A card with flexGrow fills its row's height. */
export function CardGrid({ children }) {
  const cellStyle = { flexGrow: 1, flexBasis: useIsCompact(MIN_TWO_COLUMN_WIDTH) ? '100%' : '40%' };
  return (
    <Row align="stretch" isWrapping>
      {Children.map(children, (card) => (
        <View style={cellStyle}>{card}</View>
      ))}
    </Row>
  );
}
