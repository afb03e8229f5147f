import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToast } from '../../hooks/useToast';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../display/AppText';

const DURATION_MS = 3000;

/** Shows the message of useShowToast, above the tab bar or a screen's main button. */
export function Toast() {
  const { message, isVisible, hideToast } = useToast();

  // Snackbar's own live region is silent on iOS.
  useAnnouncement(isVisible ? message : null);

  return (
    <Snackbar
      key={message}
      visible={isVisible}
      duration={DURATION_MS}
      onDismiss={hideToast}
      accessibilityLiveRegion="none"
      pointerEvents="none"
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <AppText variant="bodyStrong" color="background">
        {message}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 76, maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  toast: { marginHorizontal: SPACE.lg, borderRadius: RADIUS.field },
});
