import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from './Stack';

/** A rounded surface, which is a button when it has onPress. gap names a space token. */
export function Card({ onPress, gap = 'md', style, ...props }) {
  const cardStyle = [styles.card, { gap: SPACE[gap], backgroundColor: useColors().surface }, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

/** A card's heading, followed by children or a chevron. */
export function CardHeader({ title, hasChevron, children }) {
  return (
    <Row>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
      {hasChevron ? <Icon name="chevron-right" color="textMuted" /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, borderRadius: RADIUS.card },
  title: { flex: 1 },
});
