import { useNavigation } from '@react-navigation/native';
import { RoundButton } from '../../components/controls/RoundButton';
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/states/QueryState';
import { NoMatchState } from '../../components/states/StateViews';
import { formatNumber } from '../../helpers/formatNumbers';
import { useSiteList } from '../../hooks/sites/useSiteList';
import { useIsOffline } from '../../hooks/useConnection';
import { useFleetQuery, useSitesById } from '../../hooks/useFleet';
import { useSelection } from '../../hooks/useSelection';
import { useIsAdmin } from '../../hooks/useSession';
import { NoSitesState } from './NoSitesState';
import { SiteListToolbar } from './SiteListToolbar';
import { SiteRows } from './SiteRows';
import { SiteSelectionFooter } from './SiteSelectionFooter';

function HeaderActions({ hasSites, onSelect }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  return (
    <>
      {isAdmin && hasSites ? (
        <RoundButton
          icon="format-list-checks"
          label="Select sites"
          isDisabled={isOffline}
          onPress={onSelect}
        />
      ) : null}
      <RoundButton
        icon="folder-multiple-outline"
        label="Site groups"
        onPress={() => navigation.navigate('SiteGroups')}
      />
      {isAdmin ? (
        <RoundButton
          kind="primary"
          icon="plus"
          label="Add site"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('SiteEdit', {})}
        />
      ) : null}
    </>
  );
}

function ListContent({ list, ...rowsProps }) {
  const isOffline = useIsOffline();
  if (list.totalCount === 0) return <NoSitesState />;
  if (list.sites.length === 0) {
    return (
      <NoMatchState
        title="No sites match"
        filterLabels={list.filterLabels}
        onClear={list.clearFilters}
      />
    );
  }
  // The sites are listed even when the energy figures that order them cannot be loaded.
  const { hasData = true, error, retry } = list.energyQuery ?? {};
  return (
    <QueryState query={{ hasData: hasData || Boolean(error) || isOffline, error, retry }}>
      {() => <SiteRows list={list} {...rowsProps} />}
    </QueryState>
  );
}

export function SiteListScreen() {
  const fleetQuery = useFleetQuery();
  const list = useSiteList();
  const sitesById = useSitesById();
  const isAdmin = useIsAdmin();
  const selection = useSelection();
  const selectedIds = isAdmin ? selection.selectedIds : null;
  const hasSites = list.totalCount > 0;

  function getSelectionFrame() {
    const siteIds = [...selectedIds].filter((siteId) => sitesById.has(siteId));
    return {
      title: `${formatNumber(siteIds.length)} selected`,
      actions: (
        <RoundButton icon="close" label="Cancel selection" onPress={selection.endSelection} />
      ),
      footer: (
        <SiteSelectionFooter
          listedSites={list.sites}
          selectedSiteIds={siteIds}
          selection={selection}
        />
      ),
    };
  }

  const defaultFrame = {
    title: 'Sites',
    subtitle: hasSites ? formatNumber(list.totalCount) : null,
    actions: <HeaderActions hasSites={hasSites} onSelect={() => selection.selectIds([])} />,
  };

  return (
    <Screen
      {...(selectedIds ? getSelectionFrame() : defaultFrame)}
      kind="tab"
      toolbar={hasSites ? <SiteListToolbar list={list} /> : null}
      isScrollable={list.sites.length === 0}
    >
      <QueryState query={fleetQuery}>
        {() => (
          <ListContent
            list={list}
            selectedIds={selectedIds}
            onToggle={isAdmin ? selection.toggleId : undefined}
          />
        )}
      </QueryState>
    </Screen>
  );
}
