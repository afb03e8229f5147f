import { useMemo, useState } from 'react';
import { RoundButton } from '../../../components/controls/RoundButton';
import { Screen } from '../../../components/layout/Screen';
import { VirtualList } from '../../../components/layout/VirtualList';
import { QueryState } from '../../../components/states/QueryState';
import { EmptyState } from '../../../components/states/StateViews';
import { summarizeGroups } from '../../../helpers/admin/groupSummaries';
import { formatCount } from '../../../helpers/formatNumbers';
import { joinDetails } from '../../../helpers/text';
import { useOpenSiteList } from '../../../hooks/sites/useOpenSiteList';
import { useIsOffline } from '../../../hooks/useConnection';
import { useFleetQuery, useGroups, useSites } from '../../../hooks/useFleet';
import { useIsAdmin } from '../../../hooks/useSession';
import { GroupCard } from './GroupCard';
import { GroupEditSheet } from './GroupEditSheet';
import { GroupNameSheet } from './GroupNameSheet';

const SKELETON_HEIGHTS = [126, 126, 126];

function NoGroupsState({ createAction }) {
  return (
    <EmptyState
      icon="folder-multiple-outline"
      title="No groups yet"
      message={
        createAction
          ? 'Group sites by region or team, then give each Operator the groups they look after.'
          : 'An Administrator can group sites by region or team.'
      }
      action={createAction && { ...createAction, label: 'Create a group' }}
    />
  );
}

export function SiteGroupsScreen() {
  const fleetQuery = useFleetQuery();
  const groups = useGroups();
  const sites = useSites();
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const openSiteList = useOpenSiteList();
  const summaries = useMemo(() => summarizeGroups(groups, sites), [groups, sites]);
  const [isCreating, setIsCreating] = useState(false);
  const [edit, setEdit] = useState(null);

  const hasGroups = groups.length > 0;
  const totals = joinDetails(
    formatCount(groups.length, 'group'),
    formatCount(sites.length, 'site'),
  );
  const createAction = isAdmin
    ? { icon: 'plus', isDisabled: isOffline, onPress: () => setIsCreating(true) }
    : null;

  function renderSummary({ item: summary }) {
    const group = groups.find(({ id }) => id === summary.id);
    const openEditSheet = () => setEdit({ group, siteCount: summary.siteCount });
    return (
      <GroupCard
        summary={summary}
        onOpen={() => openSiteList({ groupId: summary.id })}
        onEdit={isAdmin && group ? openEditSheet : null}
      />
    );
  }

  return (
    <Screen
      title="Site groups"
      subtitle={hasGroups ? totals : null}
      actions={createAction && <RoundButton {...createAction} kind="primary" label="New group" />}
      isScrollable={!hasGroups}
    >
      <QueryState query={fleetQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {() =>
          hasGroups ? (
            <VirtualList
              data={summaries}
              keyExtractor={({ id }) => String(id)}
              renderItem={renderSummary}
            />
          ) : (
            <NoGroupsState createAction={createAction} />
          )
        }
      </QueryState>
      {isAdmin && isCreating ? <GroupNameSheet onClose={() => setIsCreating(false)} /> : null}
      {isAdmin && edit ? <GroupEditSheet {...edit} onClose={() => setEdit(null)} /> : null}
    </Screen>
  );
}
