import { useMemo } from 'react';
import { canAcknowledgeAlarm } from '../../helpers/alarms/selectAlarms';
import { useSitesById } from '../useFleet';
import { useSelection } from '../useSelection';
import { useMember } from '../useSession';

/**
 * Selects some of alarms to acknowledge. An alarm leaves the selection when it clears, is filtered
 * out, or is acknowledged by someone else.
 */
export function useAlarmSelection(alarms) {
  const member = useMember();
  const sitesById = useSitesById();
  const { selectedIds, toggleId, selectIds, endSelection } = useSelection();
  const selectableAlarms = useMemo(
    () => alarms.filter((alarm) => canAcknowledgeAlarm(member, alarm, sitesById.get(alarm.siteId))),
    [alarms, member, sitesById],
  );
  const isSelected = (alarm) => selectedIds?.has(alarm.id) ?? false;

  return {
    isActive: selectedIds !== null,
    selectableCount: selectableAlarms.length,
    selectedAlarms: selectableAlarms.filter(isSelected),
    isSelectable: (alarm) => selectableAlarms.includes(alarm),
    isSelected,
    toggleAlarm: (alarm) => toggleId(alarm.id),
    selectAll: () => selectIds(selectableAlarms.map(({ id }) => id)),
    selectNone: () => selectIds([]),
    endSelection,
  };
}
