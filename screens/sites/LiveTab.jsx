import { QueryState } from '../../components/states/QueryState';
import { hasNeverConnected } from '../../helpers/sites/lastSeen';
import { getPlantSummary } from '../../helpers/sites/plantSummary';
import { buildPowerFlow } from '../../helpers/sites/powerFlow';
import { listSiteTiles } from '../../helpers/sites/siteTiles';
import { useSiteState } from '../../hooks/sites/useSiteState';
import { useDataClock } from '../../hooks/useClock';
import { ConnectGatewayCard } from '../admin/ConnectGatewayCard';
import { ActiveCommandCards } from '../commands/ActiveCommandCards';
import { MaintenanceLockBanner } from '../commands/MaintenanceLockBanner';
import { MaintenanceLockButton } from '../commands/MaintenanceLockButton';
import { PowerFlowCard } from './PowerFlowCard';
import { RecentAlarms } from './SiteAlarms';
import { SiteAssets } from './SiteAssets';
import { SiteDetails } from './SiteDetails';
import { SiteTiles } from './SiteTiles';

function LiveReadings({ site, state }) {
  const clock = useDataClock();
  const summary = getPlantSummary(state.plant);
  const flow = buildPowerFlow(summary);
  if (!flow || !state.readings) return null;
  return (
    <>
      <PowerFlowCard site={site} state={state} flow={flow} />
      <SiteTiles
        tiles={listSiteTiles(summary, { ...state, clock })}
        plant={state.plant}
        alarms={state.alarms}
      />
    </>
  );
}

export function LiveTab({ site }) {
  const state = useSiteState(site);
  return (
    <>
      <MaintenanceLockBanner site={site} />
      <ActiveCommandCards siteId={site.id} />
      <ConnectGatewayCard site={site} />
      <QueryState query={state} skeletonHeights={[340, 120]}>
        {() => (
          <>
            <LiveReadings site={site} state={state} />
            <SiteAssets siteId={site.id} plant={state.plant} alarms={state.alarms} />
          </>
        )}
      </QueryState>
      {hasNeverConnected(site) ? null : <RecentAlarms siteId={site.id} openAlarms={state.alarms} />}
      <SiteDetails site={site} />
      <MaintenanceLockButton site={site} />
    </>
  );
}
