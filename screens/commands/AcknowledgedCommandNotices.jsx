import { ACTIONS } from '@mastwatch/functions/domain/commands/actions';
import { Notice } from '../../components/display/Notice';
import { formatCommandName } from '../../helpers/commands/labels';
import { useUnfinishedCommands } from '../../hooks/commands/useCommands';

/** Warns of each command at the site that a maintenance lock comes too late to cancel. */
export function AcknowledgedCommandNotices({ siteId }) {
  return useUnfinishedCommands(siteId)
    .filter(
      ({ status, action }) => status === 'acknowledged' && !ACTIONS[action].isAllowedUnderLock,
    )
    .map((command) => (
      <Notice
        key={command.id}
        color="critical"
        title={`Keep clear of ${command.assetName}.`}
        message={`The gateway has already accepted “${formatCommandName(command)}” from ${command.userName}. A lock can’t cancel it.`}
      />
    ));
}
