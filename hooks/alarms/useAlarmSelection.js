import { useMemo, useState } from 'react';
import { canAcknowledgeAlarm } from '../../helpers/alarms/selectAlarms';
import { useSitesById } from '../useFleet';
import { useMember } from '../useSession';

/**
 * Selects some of alarms to acknowledge. An alarm leaves the selection when it clears, is filtered
 * out, or is acknowledged by someone else.
 */
export function useAlarmSelection(alarms) {
  const member = useMember();
  const sitesById = useSitesById();
  const [checkedIds, setCheckedIds] = useState(null);
  const selectableAlarms = useMemo(
    () => alarms.filter((alarm) => canAcknowledgeAlarm(member, alarm, sitesById.get(alarm.siteId))),
    [alarms, member, sitesById],
  );
  const isSelected = (alarm) => checkedIds?.has(alarm.id) ?? false;

  function toggleAlarm({ id }) {
    setCheckedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (ids.has(id)) ids.delete(id);
      else ids.add(id);
      return ids;
    });
  }

  return {
    isActive: checkedIds !== null,
    selectableCount: selectableAlarms.length,
    selectedAlarms: selectableAlarms.filter(isSelected),
    isSelectable: (alarm) => selectableAlarms.includes(alarm),
    isSelected,
    toggleAlarm,
    selectAll: () => setCheckedIds(new Set(selectableAlarms.map(({ id }) => id))),
    selectNone: () => setCheckedIds(new Set()),
    endSelection: () => setCheckedIds(null),
  };
}
