import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { describeNewAlarms } from '../../helpers/alarms/describeAlerts';
import { useAlarmView } from '../../hooks/alarms/useAlarmView';
import { useDuty, useDutyEffects } from '../../hooks/alarms/useDuty';
import { useNewAlarms } from '../../hooks/alarms/useNewAlarms';
import { useSitesById } from '../../hooks/useFleet';
import { AlertBanner } from './AlertBanner';

/** Alerts the member on any screen: one banner for new alarms, or for why the phone is sounding. */
export function AlarmOverlay() {
  const navigation = useNavigation();
  const sitesById = useSitesById();
  const { resetView } = useAlarmView();
  const { newAlarms, dismissAlarms } = useNewAlarms();
  const { isOnDuty, dutyAlert } = useDuty();
  useDutyEffects({ isOnDuty, dutyAlert });

  const [dismissedCause, setDismissedCause] = useState(null);
  const cause = dutyAlert?.cause ?? null;
  if (dismissedCause !== null && dismissedCause !== cause) setDismissedCause(null);

  function dismissBanner() {
    dismissAlarms();
    setDismissedCause(cause);
  }

  function openAlarms() {
    dismissBanner();
    resetView();
    navigation.navigate('Alarms', newAlarms.length === 1 ? { alarmId: newAlarms[0].id } : {});
  }

  const handlers = { onPress: openAlarms, onDismiss: dismissBanner };
  if (newAlarms.length > 0) {
    return <AlertBanner {...describeNewAlarms(newAlarms, sitesById)} {...handlers} />;
  }
  if (cause === null || cause === dismissedCause) return null;
  return (
    <AlertBanner
      severity="critical"
      icon="bell-ring"
      title="On-duty alert"
      message={dutyAlert.message}
      {...handlers}
    />
  );
}
