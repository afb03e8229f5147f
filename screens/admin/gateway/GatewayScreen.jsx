import { Button } from '../../../components/controls/Button';
import { ErrorText } from '../../../components/display/ErrorText';
import { Screen } from '../../../components/layout/Screen';
import { LeaveGuard } from '../../../components/sheets/LeaveGuard';
import { MissingRecordScreen } from '../../../components/states/MissingRecordScreen';
import { QueryState } from '../../../components/states/QueryState';
import { getGatewayStatus } from '../../../helpers/admin/gatewayStatus';
import { useGatewayKey } from '../../../hooks/admin/useGatewayKey';
import { useAction } from '../../../hooks/useAction';
import { useIsOffline } from '../../../hooks/useConnection';
import { useFleetQuery, useSite } from '../../../hooks/useFleet';
import { useServices } from '../../../hooks/useServices';
import { useSitePlant } from '../../../hooks/useSiteData';
import { ConnectionSection } from './ConnectionSection';
import { GatewayFaults } from './GatewayFaults';
import { NewKeyCard } from './NewKeyCard';
import { RejectedPointsSection } from './RejectedPointsSection';
import { SampleRequestSection } from './SampleRequestSection';
import { StatusCard } from './StatusCard';

const SKELETON_HEIGHTS = [96, 200, 280];

function IssueKeyButton({ onIssue }) {
  const isOffline = useIsOffline();
  const action = useAction(onIssue);
  return (
    <>
      <ErrorText message={action.errorMessage} />
      <Button
        label="Issue key"
        isBusy={action.isRunning}
        isDisabled={isOffline}
        onPress={action.run}
      />
    </>
  );
}

function GatewayDetails({ site, assets, readings }) {
  const endpointUrl = `${useServices().functionsUrl}/ingestTelemetry`;
  const { gatewayKey, hasUncopiedKey, issueKey, markKeyCopied } = useGatewayKey(site.id);
  const status = getGatewayStatus(site, readings);

  return (
    <>
      <StatusCard status={status} readings={readings}>
        {status === 'noKey' && !gatewayKey ? <IssueKeyButton onIssue={issueKey} /> : null}
      </StatusCard>
      <GatewayFaults site={site} readings={readings} />
      {gatewayKey ? <NewKeyCard gatewayKey={gatewayKey} onCopied={markKeyCopied} /> : null}
      <ConnectionSection site={site} endpointUrl={endpointUrl} onReplaceKey={issueKey} />
      {readings ? (
        <RejectedPointsSection
          siteId={site.id}
          rejectedPoints={readings.rejectedPoints}
          assets={assets}
        />
      ) : null}
      <SampleRequestSection
        endpointUrl={endpointUrl}
        gatewayId={site.gatewayId}
        gatewayKey={gatewayKey}
        asset={assets[0]}
        onCopied={markKeyCopied}
      />
      {hasUncopiedKey && status !== 'connected' ? (
        <LeaveGuard
          isDestructive
          title="Leave without copying the key?"
          message="It can’t be shown again. If you lose it, you’ll have to replace it."
          confirmLabel="Leave"
        />
      ) : null}
    </>
  );
}

export function GatewayScreen({ route }) {
  const { siteId } = route.params;
  const fleetQuery = useFleetQuery();
  const site = useSite(siteId);
  const { plant, readings, ...plantQuery } = useSitePlant(siteId);

  if (!site) return <MissingRecordScreen title="Gateway" query={fleetQuery} noun="site" />;
  return (
    <Screen title="Gateway" subtitle={site.name}>
      <QueryState query={plantQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {() => <GatewayDetails site={site} assets={plant.assets} readings={readings} />}
      </QueryState>
    </Screen>
  );
}
