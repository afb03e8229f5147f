import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Row } from '../../components/layout/Stack';
import { formatCommandName } from '../../helpers/commands/labels';
import { formatDayAndTime } from '../../helpers/formatTimes';
import { joinDetails } from '../../helpers/text';
import { useCommandSiteName, useCurrentCommand } from '../../hooks/commands/useCommands';
import { useClock } from '../../hooks/useClock';
import { SPACE } from '../../theme/tokens';
import { CommandStatusBadge } from './CommandStatusBadge';

/** Qualifies a final status that does not tell whether the equipment was operated. */
function getStatusNote({ lateResult, failureCause }) {
  if (lateResult) return `Late result: ${lateResult.status}`;
  return failureCause === 'no_result' ? 'Outcome unknown' : null;
}

/** A list row that opens command's timeline. A list of one site or asset omits those names. */
export function CommandRow({ command: storedCommand, hasSiteName = false, hasAssetName = true }) {
  const navigation = useNavigation();
  const clock = useClock();
  const { command, isOverdue } = useCurrentCommand(storedCommand);
  const siteName = useCommandSiteName(command);
  const target = joinDetails(hasSiteName && siteName, hasAssetName && command.assetName);
  const statusNote = getStatusNote(command);

  return (
    <Touchable
      onPress={() => navigation.navigate('CommandTracking', { commandId: command.id })}
      style={styles.row}
    >
      <Row gap="xs" justify="space-between" isWrapping>
        <AppText variant="bodyStrong">{formatCommandName(command)}</AppText>
        <CommandStatusBadge command={command} isOverdue={isOverdue} />
      </Row>
      {target ? <AppText variant="caption">{target}</AppText> : null}
      <AppText variant="caption" color="textMuted">
        {joinDetails(formatDayAndTime(command.createdAt, clock), command.userName)}
      </AppText>
      {statusNote ? (
        <AppText variant="captionStrong" color="major">
          {statusNote}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xxs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
