import { ACTIONS, SETPOINT_RANGE_C } from '@mastwatch/functions/domain/commands/actions';
import { getReading } from '@mastwatch/functions/domain/readings';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { MissingRecordScreen } from '../../components/states/MissingRecordScreen';
import { formatCommandName } from '../../helpers/commands/labels';
import { joinDetails } from '../../helpers/text';
import { useSendCommand } from '../../hooks/commands/useSendCommand';
import { useSite } from '../../hooks/useFleet';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useSitePlant } from '../../hooks/useSiteData';
import { ASSET_TYPE_SYMBOLS } from '../../theme/symbols';
import { CommandHeading, HeadingIcon } from './CommandHeading';
import { CommandWarnings } from './CommandWarnings';
import { RefusalNotice } from './RefusalNotice';
import { SendControls } from './SendControls';
import { SetpointCard } from './SetpointCard';
import { LiveStateCard } from './StateCards';

const HEADER = { kind: 'close', title: 'Remote command' };
const DEFAULT_SETPOINT_C = 25;

function getInitialSetpointC({ plant, asset, retriedSetpointC }) {
  const setpointC =
    retriedSetpointC ?? getReading(plant, asset.id, 'setpoint_c')?.value ?? DEFAULT_SETPOINT_C;
  return clamp(Math.round(setpointC), SETPOINT_RANGE_C.min, SETPOINT_RANGE_C.max);
}

function CommandConfirmation({ site, asset, action, plant, isPlantLive, retriedSetpointC }) {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const [setpointC, setSetpointC] = useState(() =>
    getInitialSetpointC({ plant, asset, retriedSetpointC }),
  );
  const { phase, warnings, refusal, acceptedCommandId, send } = useSendCommand({
    site,
    asset,
    action,
    plant,
    isPlantLive,
  });

  // replace acts on the top screen, so it waits while another screen covers this one.
  useFocusEffect(
    useCallback(() => {
      if (!acceptedCommandId) return;
      navigation.replace('CommandTracking', { commandId: acceptedCommandId });
    }, [acceptedCommandId, navigation]),
  );

  const { label, hasSetpoint } = ACTIONS[action];
  const parameters = hasSetpoint ? { setpointC } : {};
  const commandName = formatCommandName({ action, parameters });
  const targetName = joinDetails(asset.name, `${site.name} (${site.code})`);
  const warningNotices = <CommandWarnings siteId={site.id} action={action} warnings={warnings} />;
  // On a compact screen this card comes last, so that the warnings show without scrolling.
  const stateCard = <LiveStateCard target={{ action, asset, plant }} />;
  const hasRoomForIcon = !isCompact && !hasSetpoint && !refusal && warnings.length <= 1;

  // The key cancels a hold in progress when what it would confirm changes.
  const footer = (
    <SendControls
      key={[phase, commandName, ...warnings].join()}
      phase={phase}
      isRefused={refusal !== null}
      warnings={warnings}
      title={commandName}
      subtitle={targetName}
      onSend={() => send(parameters)}
    >
      {warningNotices}
    </SendControls>
  );

  return (
    <Screen {...HEADER} footer={footer}>
      {refusal ? <RefusalNotice refusal={refusal} site={site} /> : null}
      <CommandHeading
        graphic={hasRoomForIcon ? <HeadingIcon {...ASSET_TYPE_SYMBOLS[asset.type]} /> : null}
        title={label}
        message={targetName}
      />
      {isCompact ? null : stateCard}
      {hasSetpoint ? (
        <SetpointCard
          setpointC={setpointC}
          onChange={setSetpointC}
          isDisabled={phase !== 'ready'}
        />
      ) : null}
      {phase === 'blocked' ? null : warningNotices}
      {isCompact ? stateCard : null}
    </Screen>
  );
}

export function RemoteCommandScreen({ route }) {
  const { siteId, assetId, action, setpointC } = route.params;
  const site = useSite(siteId);
  const query = useSitePlant(siteId);
  const asset = query.plant.assets.find(
    ({ id, type }) => id === assetId && type === ACTIONS[action].assetType,
  );

  if (!site || !asset || !query.hasData) {
    return (
      <MissingRecordScreen {...HEADER} noun="asset" query={query} skeletonHeights={[190, 96, 88]} />
    );
  }
  return (
    <CommandConfirmation
      site={site}
      asset={asset}
      action={action}
      plant={query.plant}
      isPlantLive={query.isLive}
      retriedSetpointC={setpointC}
    />
  );
}
