import { Button } from '../../components/controls/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { QueryState } from '../../components/states/QueryState';
import { useOpenAlarms } from '../../hooks/useFleet';
import { useLiveDocument } from '../../hooks/useLiveData';
import { AlarmSheet } from './AlarmSheet';

const SKELETON_HEIGHTS = [140];

/** The sheet of the alarm that a link or the banner names. */
export function LinkedAlarmSheet({ alarmId, onClose }) {
  const openAlarm = useOpenAlarms().find(({ id }) => id === alarmId);
  const query = useLiveDocument('alarms', alarmId);
  const alarm = query.data ?? openAlarm;

  if (alarm) return <AlarmSheet key={alarmId} initialAlarm={alarm} onClose={onClose} />;
  return (
    <Sheet
      title={query.hasData ? 'Alarm not found' : 'Alarm'}
      subtitle={query.hasData ? 'The link is incomplete, or is for another organisation.' : null}
      onClose={onClose}
    >
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {() => <Button kind="secondary" label="Show all alarms" onPress={onClose} />}
      </QueryState>
    </Sheet>
  );
}
