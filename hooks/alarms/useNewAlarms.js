import { throttle } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { listNewAlarms, shouldAlertMember } from '../../helpers/alarms/selectAlarms';
import { useFleetStore } from '../../stores/fleetStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useOpenAlarms, useSitesById } from '../useFleet';
import { useServices } from '../useServices';
import { useMember } from '../useSession';

const MAJOR_ALARM_DISPLAY_MS = 10_000;
const HAPTICS_INTERVAL_MS = 5000;

/** Calls onNewAlarms for alarms raised after the first sync. Returns the unsubscribe function. */
function watchNewAlarms(onNewAlarms) {
  let knownAlarms = null;
  function compareAlarms({ isLive, openAlarms, sitesById }) {
    if (!isLive || openAlarms === knownAlarms) return;
    const { member } = useSessionStore.getState();
    const newAlarms = listNewAlarms(knownAlarms ?? openAlarms, openAlarms).filter((alarm) =>
      shouldAlertMember(member, alarm, sitesById.get(alarm.siteId)),
    );
    knownAlarms = openAlarms;
    if (newAlarms.length > 0) onNewAlarms(newAlarms);
  }
  compareAlarms(useFleetStore.getState());
  return useFleetStore.subscribe(compareAlarms);
}

/**
 * Plays haptics for new alarms, and returns {newAlarms, dismissAlarms}. They stay new until they
 * are dismissed, acknowledged or cleared, or, with no critical one among them, for 10 seconds.
 */
export function useNewAlarms() {
  const { haptics } = useServices();
  const member = useMember();
  const openAlarms = useOpenAlarms();
  const sitesById = useSitesById();
  const [newIds, setNewIds] = useState(() => new Set());
  const dismissAlarms = useCallback(() => setNewIds(new Set()), []);

  useEffect(() => {
    const playHaptics = throttle(haptics.playWarning, HAPTICS_INTERVAL_MS, { edges: ['leading'] });
    const unsubscribe = watchNewAlarms((alarms) => {
      setNewIds((ids) => new Set([...ids, ...alarms.map(({ id }) => id)]));
      playHaptics();
    });
    return () => {
      unsubscribe();
      playHaptics.cancel();
    };
  }, [haptics]);

  const newAlarms = useMemo(
    () =>
      openAlarms.filter(
        (alarm) =>
          newIds.has(alarm.id) && shouldAlertMember(member, alarm, sitesById.get(alarm.siteId)),
      ),
    [openAlarms, newIds, member, sitesById],
  );
  const hasCriticalAlarm = newAlarms.some(({ severity }) => severity === 'critical');

  useEffect(() => {
    if (newIds.size === 0 || hasCriticalAlarm) return undefined;
    const timer = setTimeout(dismissAlarms, MAJOR_ALARM_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [newIds, hasCriticalAlarm, dismissAlarms]);

  return { newAlarms, dismissAlarms };
}
