import { useMemo } from 'react';
import { QueryState } from '../../components/states/QueryState';
import { summarizeFleet } from '../../helpers/sites/fleetSummary';
import { useOpenSiteList } from '../../hooks/sites/useOpenSiteList';
import { useFleetQuery, useSites } from '../../hooks/useFleet';
import { EnergyTodayCard } from '../energy/EnergyTodayCard';
import { BatterySites, ShortestBackupCard } from './BatterySites';
import { EmptyHomeCard } from './EmptyHomeCard';
import { FirstGatewayNotice } from './FirstGatewayNotice';
import { HomeFrame } from './HomeFrame';
import { HomeHeader } from './HomeHeader';
import { OpenAlarmsCard } from './OpenAlarmsCard';
import { PinnedSites } from './PinnedSites';
import { ProblemCards } from './ProblemCards';
import { StatusCounts } from './StatusCounts';

const SKELETON_HEIGHTS = [112, 120, 152];

function FleetCards({ summary }) {
  const openSiteList = useOpenSiteList();
  return (
    <>
      <FirstGatewayNotice />
      <ShortestBackupCard sites={summary.batterySites} />
      <OpenAlarmsCard counts={summary.alarmCounts} />
      <ProblemCards summary={summary} />
      <EnergyTodayCard onPress={() => openSiteList({ order: 'energy' })} />
      <BatterySites sites={summary.batterySites} offlineCount={summary.offlineOnBatteryCount} />
      <PinnedSites />
    </>
  );
}

export function HomeScreen() {
  const query = useFleetQuery();
  const sites = useSites();
  const summary = useMemo(() => summarizeFleet(sites), [sites]);
  return (
    <HomeFrame header={<HomeHeader siteCount={query.hasData ? summary.siteCount : null} />}>
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {() => (
          <>
            <StatusCounts counts={summary.statusCounts} />
            {summary.siteCount > 0 ? <FleetCards summary={summary} /> : <EmptyHomeCard />}
          </>
        )}
      </QueryState>
    </HomeFrame>
  );
}
