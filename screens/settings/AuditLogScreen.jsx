import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { ChipBar } from '../../components/controls/Chip';
import { FilterChip } from '../../components/controls/FilterChip';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { SitePickerSheet } from '../../components/sheets/SitePickerSheet';
import { QueryState } from '../../components/states/QueryState';
import { NoMatchState } from '../../components/states/StateViews';
import { useAuditLog } from '../../hooks/accounts/useAuditLog';
import { useUsers } from '../../hooks/accounts/useTeam';
import { useSite } from '../../hooks/useFleet';
import { AuditEntryRow } from './AuditEntryRow';
import { AuditEntrySheet } from './AuditEntrySheet';

const NO_FILTERS = { siteId: null, userId: null };
const ALL_SITES_OPTION = { value: null, label: 'All sites' };
const ALL_USERS_OPTION = { value: null, label: 'All users' };

function SiteFilterSheet(sheetProps) {
  return <SitePickerSheet {...sheetProps} noSiteLabel={ALL_SITES_OPTION.label} />;
}

function UserFilterSheet(sheetProps) {
  return <OptionSheet {...sheetProps} searchPlaceholder="Search name or e-mail" />;
}

/** Lists the members, and selectedOption's user when they are no longer one. */
function listUserOptions(users, selectedOption) {
  const options = users.map(({ id, displayName, email }) => ({
    value: id,
    label: displayName,
    description: email,
  }));
  return uniqBy([ALL_USERS_OPTION, ...options, selectedOption], (option) => option.value);
}

/** The log is never empty without a filter, because creating the organisation writes an entry. */
export function AuditLogScreen({ route }) {
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...route.params });
  const [selectedEntry, setSelectedEntry] = useState(null);
  const { siteId, userId } = filters;
  const logQuery = useAuditLog(filters);
  const users = useUsers().data ?? [];
  const site = useSite(siteId);
  const user = users.find(({ id }) => id === userId);
  const siteLabel = siteId && (site?.name ?? 'Deleted site');
  const userLabel = userId && (user?.displayName ?? logQuery.data?.[0]?.userName ?? 'One user');

  function applyFilter(filter) {
    setSelectedEntry(null);
    setFilters({ ...filters, ...filter });
  }

  const toolbar = (
    <ChipBar>
      <FilterChip
        title="Site"
        options={[ALL_SITES_OPTION, { value: siteId, label: siteLabel }]}
        value={siteId}
        onChange={(value) => applyFilter({ siteId: value })}
        Sheet={SiteFilterSheet}
      />
      <FilterChip
        title="User"
        options={listUserOptions(users, { value: userId, label: userLabel })}
        value={userId}
        onChange={(value) => applyFilter({ userId: value })}
        Sheet={UserFilterSheet}
      />
    </ChipBar>
  );

  return (
    <Screen title="Audit log" toolbar={toolbar} isScrollable={false}>
      <QueryState query={logQuery}>
        {(entries) =>
          entries.length === 0 ? (
            <NoMatchState
              title="No entries match"
              filterLabels={[siteLabel, userLabel]}
              onClear={() => setFilters(NO_FILTERS)}
            />
          ) : (
            <VirtualList
              isCard
              data={entries}
              pagedQuery={logQuery}
              renderItem={({ item }) => <AuditEntryRow entry={item} onPress={setSelectedEntry} />}
            />
          )
        }
      </QueryState>
      {selectedEntry ? (
        <AuditEntrySheet
          entry={selectedEntry}
          onFilter={applyFilter}
          onClose={() => setSelectedEntry(null)}
        />
      ) : null}
    </Screen>
  );
}
