import { RoundButton } from '../../components/controls/RoundButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { MissingRecordScreen } from '../../components/states/MissingRecordScreen';
import { joinDetails } from '../../helpers/text';
import { useSiteQuery } from '../../hooks/sites/useSiteQuery';
import { useIsOffline } from '../../hooks/useConnection';
import { useGroupName } from '../../hooks/useFleet';
import { useIsAdmin } from '../../hooks/useSession';
import { SiteEnergyView } from '../energy/SiteEnergyView';
import { ActivityTab } from './ActivityTab';
import { LiveTab } from './LiveTab';
import { SiteStatusLine } from './SiteStatusLine';

const TABS = [
  { value: 'live', label: 'Live', renderContent: (site) => <LiveTab site={site} /> },
  {
    value: 'energy',
    label: 'Energy',
    renderContent: (site) => <SiteEnergyView siteId={site.id} />,
  },
  { value: 'activity', label: 'Activity', renderContent: (site) => <ActivityTab site={site} /> },
];

export function SiteDetailScreen({ navigation, route }) {
  const query = useSiteQuery(route.params.siteId);
  const site = query.data;
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const groupName = useGroupName(site?.groupId);
  const activeTab = TABS.find(({ value }) => value === route.params.tab) ?? TABS[0];

  if (!site) return <MissingRecordScreen title="Site" noun="site" query={query} />;
  return (
    <Screen
      key={site.id}
      title={site.name}
      subtitle={joinDetails(site.code, groupName)}
      actions={
        isAdmin ? (
          <RoundButton
            icon="pencil-outline"
            label="Edit site"
            isDisabled={isOffline}
            onPress={() => navigation.navigate('SiteEdit', { siteId: site.id })}
          />
        ) : null
      }
    >
      <SiteStatusLine site={site} />
      <SegmentedControl
        options={TABS}
        value={activeTab.value}
        onChange={(tab) => navigation.setParams({ tab })}
      />
      {activeTab.renderContent(site)}
    </Screen>
  );
}
