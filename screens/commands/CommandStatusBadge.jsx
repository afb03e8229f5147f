import { Badge } from '../../components/display/Badge';
import { COMMAND_STATUS_SYMBOLS } from '../../helpers/commands/labels';

/** Takes the result of useCurrentCommand. */
export function CommandStatusBadge({ command, isOverdue }) {
  if (isOverdue) return <Badge label="Unconfirmed" icon="help" />;
  return <Badge {...COMMAND_STATUS_SYMBOLS[command.status]} />;
}
