import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Sheet } from '../../components/sheets/Sheet';
import { formatWarningLabels } from '../../helpers/commands/warningMessages';
import { joinDetails } from '../../helpers/text';
import { useColors } from '../../hooks/useColors';
import { HOLD_BUTTON_STYLE, HoldButton } from './HoldButton';

const PHASE_TEXTS = {
  ready: { caption: 'Let go to cancel. Sent in your name and logged.' },
  blocked: { caption: 'This command can’t be sent now.' },
  connecting: { busyLabel: 'Connecting…', caption: 'Getting the site’s latest state.' },
  sending: { busyLabel: 'Sending…', caption: 'Leaving this screen won’t cancel it.' },
  checking: {
    busyLabel: 'Checking whether it was sent…',
    caption: 'No answer yet. The command may have been sent.',
  },
};

/** On a small screen, a refusal or a warning can be scrolled out of view while the button is not. */
function getReminder({ phase, isRefused, warnings }) {
  if (phase !== 'ready') return '';
  return joinDetails(
    isRefused && 'Not sent',
    warnings.length > 0 && `You accept the risk: ${formatWarningLabels(warnings)}`,
  );
}

function BusyIndicator({ label }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[HOLD_BUTTON_STYLE, { backgroundColor: useColors().surfaceRaised }]}
    >
      <ActivityIndicator size={20} />
      <AppText variant="button" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/**
 * The footer of Remote command, for a phase of useSendCommand. title, subtitle and children fill
 * the confirmation that replaces the hold for a screen reader.
 */
export function SendControls({ phase, isRefused, warnings, title, subtitle, onSend, children }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { busyLabel, caption } = PHASE_TEXTS[phase];
  const reminder = getReminder({ phase, isRefused, warnings });
  const closeSheet = () => setIsConfirming(false);

  function sendFromSheet() {
    closeSheet();
    onSend();
  }

  return (
    <>
      {reminder ? (
        <AppText variant="captionStrong" color="critical" align="center">
          {reminder}
        </AppText>
      ) : null}
      {busyLabel ? (
        <BusyIndicator label={busyLabel} />
      ) : (
        <HoldButton
          label="Hold to confirm"
          isDisabled={phase === 'blocked'}
          onConfirm={onSend}
          onAccessibleActivate={() => setIsConfirming(true)}
        />
      )}
      <AppText variant="caption" color="textMuted" align="center">
        {caption}
      </AppText>
      {isConfirming ? (
        <Sheet title={`${title}?`} subtitle={subtitle} onClose={closeSheet}>
          {children}
          <Button label="Send command" onPress={sendFromSheet} />
          <Button kind="secondary" label="Cancel" onPress={closeSheet} />
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
