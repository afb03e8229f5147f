import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An inline error, announced to screen readers. Renders nothing without a message. */
export function ErrorText({ message }) {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" color="critical" size={18} />
      <AppText variant="caption" color="critical" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  text: { flex: 1 },
});
