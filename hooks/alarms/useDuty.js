import { useEffect, useState } from 'react';
import { describeDutyAlert } from '../../helpers/alarms/describeAlerts';
import { shouldAlertMember } from '../../helpers/alarms/selectAlarms';
import { useFleetStore } from '../../stores/fleetStore';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useIsOffline } from '../useConnection';
import { useServices } from '../useServices';
import { useMember, useSession } from '../useSession';

const KEEP_AWAKE_TAG = 'on-duty';
const SOUND_INTERVAL_MS = 5000;

function countCriticalAlerts({ openAlarms, sitesById }, member) {
  return openAlarms.filter(
    (alarm) =>
      alarm.severity === 'critical' &&
      shouldAlertMember(member, alarm, sitesById.get(alarm.siteId)),
  ).length;
}

/**
 * Returns {isOnDuty, setIsOnDuty, dutyAlert}; dutyAlert says why the phone is sounding, or is null.
 * The switch is stored on the phone, so that a restart does not end a shift unnoticed.
 */
export function useDuty() {
  const member = useMember();
  const isOnDuty = usePreferencesStore(({ onDutyUserId }) => onDutyUserId === member.id);
  const criticalCount = useFleetStore((fleet) =>
    isOnDuty ? countCriticalAlerts(fleet, member) : 0,
  );
  const isOffline = useIsOffline();
  const { error: listenerError } = useSession();
  const isConnectionLost = isOffline || Boolean(listenerError);
  return {
    isOnDuty,
    setIsOnDuty: (isOn) => usePreferencesStore.setState({ onDutyUserId: isOn ? member.id : null }),
    dutyAlert: isOnDuty ? describeDutyAlert({ isConnectionLost, criticalCount }) : null,
  };
}

/** Keeps the screen awake while isOnDuty, and repeats the sound while there is a dutyAlert. */
export function useDutyEffects({ isOnDuty, dutyAlert }) {
  const { alarmSound, appState, keepAwake, reportError } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  const isActive = isOnDuty && isForeground;
  const isSounding = isActive && dutyAlert !== null;

  useEffect(() => appState.subscribe(setIsForeground), [appState]);

  useEffect(() => {
    if (!isActive) return undefined;
    const reportFailure = (error) => reportError(error, { source: 'keepAwake' });
    keepAwake.activate(KEEP_AWAKE_TAG).catch(reportFailure);
    return () => {
      keepAwake.deactivate(KEEP_AWAKE_TAG).catch(reportFailure);
    };
  }, [isActive, keepAwake, reportError]);

  useEffect(() => {
    if (!isSounding) return undefined;
    const playSound = () =>
      alarmSound.play().catch((error) => reportError(error, { source: 'alarmSound' }));
    playSound();
    const timer = setInterval(playSound, SOUND_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSounding, alarmSound, reportError]);
}
