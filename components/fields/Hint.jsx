import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../display/AppText';

/** A muted explanation below a field or a card. */
export function Hint({ children }) {
  return (
    <AppText variant="caption" color="textMuted" style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SPACE.xxs, marginBottom: SPACE.xs, paddingHorizontal: SPACE.xs },
});
