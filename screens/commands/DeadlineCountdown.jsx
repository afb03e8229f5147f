import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  getDeadline,
  isCommandQueued,
  RESULT_TIMEOUT_MS,
} from '@mastwatch/functions/domain/commands/status';
import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { clamp } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Ring } from '../../components/display/Ring';
import { formatTimeLeft } from '../../helpers/commands/labels';
import { useClock } from '../../hooks/useClock';
import { ASSET_TYPE_SYMBOLS } from '../../theme/symbols';

/** The asset's icon in a ring that empties towards an active command's deadline. */
export function DeadlineRing({ command, size, thickness }) {
  const { nowMs } = useClock(SECOND_MS);
  const { icon, color } = ASSET_TYPE_SYMBOLS[command.assetType];
  const timeoutMs = isCommandQueued(command) ? ACKNOWLEDGEMENT_TIMEOUT_MS : RESULT_TIMEOUT_MS;
  const percent = clamp(((getDeadline(command) - nowMs) / timeoutMs) * 100, 0, 100);
  return (
    <Ring segments={[{ percent, color: 'accent' }]} size={size} thickness={thickness}>
      <Icon name={icon} color={color} size={Math.round(size * 0.42)} />
    </Ring>
  );
}

export function DeadlineText({ command }) {
  const { nowMs } = useClock(SECOND_MS);
  return (
    <AppText color="textMuted" align="center" style={styles.text}>
      {formatTimeLeft(command, nowMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
