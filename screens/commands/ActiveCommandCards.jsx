import { ACTIONS } from '@mastwatch/functions/domain/commands/actions';
import { isCommandActive } from '@mastwatch/functions/domain/commands/status';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Notice } from '../../components/display/Notice';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { formatCommandName } from '../../helpers/commands/labels';
import { describeRefusal } from '../../helpers/commands/refusals';
import { joinDetails } from '../../helpers/text';
import { useCommandRequests } from '../../hooks/commands/useCommandRequests';
import { useCurrentCommand, useUnfinishedCommands } from '../../hooks/commands/useCommands';
import { CommandStatusBadge } from './CommandStatusBadge';
import { DeadlineRing } from './DeadlineCountdown';

function ActiveCommandCard({ storedCommand }) {
  const navigation = useNavigation();
  const { command, isOverdue } = useCurrentCommand(storedCommand);
  if (!isCommandActive(command)) return null;

  const name = formatCommandName(command);
  return (
    <Card
      aria-label={`In progress: ${name}, ${command.assetName}, sent by ${command.userName}`}
      onPress={() => navigation.navigate('CommandTracking', { commandId: command.id })}
    >
      <Row>
        <DeadlineRing command={command} size={52} thickness={4} />
        <Column gap="xs" isFlexible>
          <Row gap="sm" isWrapping>
            <AppText variant="bodyStrong">{name}</AppText>
            <CommandStatusBadge command={command} isOverdue={isOverdue} />
          </Row>
          <AppText variant="caption" color="textMuted">
            {joinDetails(command.assetName, command.userName)}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </Card>
  );
}

function RequestNotice({ request, onDismiss }) {
  const title = ACTIONS[request.action].label;
  if (!request.refusal) {
    return (
      <Notice
        icon="sync"
        color="accentText"
        title={title}
        message="Checking whether it was sent…"
      />
    );
  }
  const { icon, title: message } = describeRefusal(request.refusal.reason);
  return (
    <Notice
      icon={icon}
      color="critical"
      title={title}
      message={message}
      actionLabel="Dismiss"
      onAction={onDismiss}
    />
  );
}

/**
 * The commands in progress at a site or, with assetId, at one of its assets, whoever sent them;
 * and any request whose screen this user left before its outcome was known.
 */
export function ActiveCommandCards({ siteId, assetId }) {
  const isInScope = (record) => !assetId || record.assetId === assetId;
  const commands = useUnfinishedCommands(siteId).filter(isInScope);
  const { requests, dismissRequest } = useCommandRequests(siteId);
  const unstoredRequests = requests.filter(
    (request) => isInScope(request) && !commands.some(({ id }) => id === request.commandId),
  );

  return (
    <>
      {unstoredRequests.map((request) => (
        <RequestNotice
          key={request.commandId}
          request={request}
          onDismiss={() => dismissRequest(request)}
        />
      ))}
      {commands.map((command) => (
        <ActiveCommandCard key={command.id} storedCommand={command} />
      ))}
    </>
  );
}
