import { SwitchRow } from '../../components/controls/ChoiceRows';
import { useDuty } from '../../hooks/alarms/useDuty';

/** The "On duty" switch, as a row of a ListSection. */
export function OnDutyRow() {
  const { isOnDuty, setIsOnDuty, dutyAlert } = useDuty();
  const hint = isOnDuty
    ? 'Sounds only while Mastwatch is on screen'
    : 'Keeps the screen on and sounds critical alarms';
  return (
    <SwitchRow
      aria-label="On duty"
      accessibilityHint={hint}
      icon={isOnDuty ? 'bell-ring' : 'bell-ring-outline'}
      iconColor={dutyAlert ? 'critical' : 'accentText'}
      title="On duty"
      subtitle={dutyAlert?.message ?? hint}
      isOn={isOnDuty}
      onChange={setIsOnDuty}
    />
  );
}
