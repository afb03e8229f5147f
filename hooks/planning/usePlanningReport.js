import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { useMemo, useState } from 'react';
import { callFunction } from '../../api/callables';
import { ALL_GROUPS } from '../../helpers/groups';
import { joinSites } from '../../helpers/planning/planRows';
import { useFleetStore } from '../../stores/fleetStore';
import { useFleetQuery, useGroups } from '../useFleet';
import { useServerQuery } from '../useServerQuery';
import { useOrganisation } from '../useSession';

/**
 * Loads the fuel or battery plan. Returns {query, rows, groupId, setGroupId}, where rows are those
 * of the chosen group, with their sites, in the order of sortRows(rows, organisation).
 */
export function usePlanningReport(kind, sortRows) {
  const organisation = useOrganisation();
  const groups = useGroups();
  const [groupId, setGroupId] = useState(ALL_GROUPS);
  const fleetQuery = useFleetQuery();
  const query = useServerQuery({
    queryKey: ['planningReport', kind],
    queryFn: () => callFunction('getPlanningReport', { kind }, { timeoutMs: MINUTE_MS }),
    enabled: fleetQuery.hasData,
  });

  // Sites are read without subscribing: their status changes often, and the plan does not show it.
  const allRows = useMemo(() => {
    const { sitesById } = useFleetStore.getState();
    return sortRows(joinSites(query.data?.rows ?? [], { sitesById, groups }), organisation);
  }, [query.data, groups, organisation, sortRows]);

  const rows = useMemo(
    () =>
      groupId === ALL_GROUPS ? allRows : allRows.filter((row) => row.site.groupId === groupId),
    [allRows, groupId],
  );
  return { query: fleetQuery.hasData ? query : fleetQuery, rows, groupId, setGroupId };
}
