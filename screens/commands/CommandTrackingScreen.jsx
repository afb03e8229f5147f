import { isCommandActive } from '@mastwatch/functions/domain/commands/status';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { MissingRecordScreen } from '../../components/states/MissingRecordScreen';
import { QueryState } from '../../components/states/QueryState';
import { formatCommandName } from '../../helpers/commands/labels';
import { formatDayAndTime } from '../../helpers/formatTimes';
import { joinDetails } from '../../helpers/text';
import { useCommandSiteName } from '../../hooks/commands/useCommands';
import { useCommandTracking } from '../../hooks/commands/useCommandTracking';
import { useOutcomeFeedback } from '../../hooks/commands/useOutcomeFeedback';
import { useClock } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useConnection';
import { useLiveDocument } from '../../hooks/useLiveData';
import { CommandHeading, HEADING_GRAPHIC_SIZE, HeadingIcon } from './CommandHeading';
import { CommandTimeline } from './CommandTimeline';
import { DeadlineRing, DeadlineText } from './DeadlineCountdown';
import { LiveStateCard, ResultStateCard } from './StateCards';

function OutcomeHeading({ command, outcome }) {
  const { icon, color, headline, message, hasCountdown } = outcome;
  if (!hasCountdown) {
    return (
      <CommandHeading
        graphic={<HeadingIcon icon={icon} color={color} />}
        title={headline}
        message={message}
      />
    );
  }
  return (
    <CommandHeading
      graphic={<DeadlineRing command={command} size={HEADING_GRAPHIC_SIZE} thickness={7} />}
      title={headline}
    >
      <DeadlineText command={command} />
    </CommandHeading>
  );
}

function TrackingFooter({ command, canRetry }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { siteId, assetId, action, parameters } = command;
  const closeScreen = () => navigation.goBack();

  if (isCommandActive(command)) {
    return (
      <AppText variant="caption" color="textMuted" align="center">
        You can leave this screen. The command carries on, and shows on the site and the asset.
      </AppText>
    );
  }
  if (!canRetry) return <Button label="Done" onPress={closeScreen} />;
  return (
    <Row gap="sm">
      <Button kind="secondary" label="Done" onPress={closeScreen} style={styles.button} />
      <Button
        label="Try again"
        isDisabled={isOffline}
        onPress={() =>
          navigation.replace('RemoteCommand', { siteId, assetId, action, ...parameters })
        }
        style={styles.button}
      />
    </Row>
  );
}

function CommandProgress({ query }) {
  const clock = useClock();
  const { command, outcome, readingsKind, comparison, target, canRetry } = useCommandTracking(
    query.data,
  );
  const siteName = useCommandSiteName(command);
  useOutcomeFeedback(command, outcome.headline);

  return (
    <Screen
      kind="close"
      title={formatCommandName(command)}
      subtitle={joinDetails(command.assetName, siteName)}
      footer={<TrackingFooter command={command} canRetry={canRetry} />}
    >
      <QueryState query={query}>
        {() => <OutcomeHeading command={command} outcome={outcome} />}
      </QueryState>
      <CommandTimeline command={command} />
      {readingsKind === 'live' ? <LiveStateCard target={target} /> : null}
      {readingsKind === 'afterResult' ? (
        <ResultStateCard command={command} target={target} comparison={comparison} />
      ) : null}
      <AppText variant="caption" color="textMuted" align="center">
        {joinDetails(`Sent by ${command.userName}`, formatDayAndTime(command.createdAt, clock))}
      </AppText>
    </Screen>
  );
}

export function CommandTrackingScreen({ route }) {
  const query = useLiveDocument('commands', route.params.commandId);
  if (query.data) return <CommandProgress key={query.data.id} query={query} />;
  return (
    <MissingRecordScreen
      kind="close"
      title="Remote command"
      noun="command"
      query={query}
      skeletonHeights={[190, 230]}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
