import { MAX_SITES_PER_CALL } from '@mastwatch/functions/domain/schemas/site';
import { Screen } from '../../components/layout/Screen';
import { LeaveGuard } from '../../components/sheets/LeaveGuard';
import { useBatchRun } from '../../hooks/transfer/useBatchRun';
import { useSitesById } from '../../hooks/useFleet';
import { IssuedKeysView } from './IssuedKeysView';
import { KeyOverview } from './KeyOverview';
import { ProgressCard } from './ProgressCard';

function pairKeysWithSites(sites, { keys }) {
  const sitesById = new Map(sites.map((site) => [site.id, site]));
  return keys.map(({ siteId, gatewayKey }) => ({ site: sitesById.get(siteId), gatewayKey }));
}

export function GatewayKeysScreen() {
  const sitesById = useSitesById();
  const run = useBatchRun({
    functionName: 'issueGatewayKeys',
    batchSize: MAX_SITES_PER_CALL,
    // A site that was deleted during the run fails its whole batch, so a retry leaves it out.
    getData: (sites) => ({ siteIds: sites.map(({ id }) => id).filter((id) => sitesById.has(id)) }),
    getResults: pairKeysWithSites,
  });

  if (!run.isRunning && run.results.length === 0) {
    return <KeyOverview errorMessage={run.errorMessage} onIssue={run.start} />;
  }
  return (
    <>
      {run.isRunning ? (
        <Screen kind="close" title="Gateway keys">
          <ProgressCard
            title="Issuing keys"
            message="Keep Mastwatch open until you have shared them."
            doneCount={run.results.length}
            totalCount={run.itemCount}
          />
        </Screen>
      ) : (
        <IssuedKeysView run={run} />
      )}
      <LeaveGuard
        title="Have you saved the keys?"
        message="They can’t be shown again once you leave. Without the file, you would have to issue new ones."
        confirmLabel="Yes, leave"
      />
    </>
  );
}
