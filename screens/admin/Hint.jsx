import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { SPACE } from '../../theme/tokens';

/** A quiet explanation below a card or a row of fields. */
export function Hint({ children }) {
  return (
    <AppText variant="caption" color="textMuted" style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.xs },
});
