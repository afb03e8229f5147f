import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../components/controls/ChoiceRows';
import { ListSection } from '../../components/layout/ListSection';
import { VirtualList } from '../../components/layout/VirtualList';
import { QueryState } from '../../components/states/QueryState';
import { EmptyState } from '../../components/states/StateViews';
import { useFleetQuery } from '../../hooks/useFleet';
import { SPACE } from '../../theme/tokens';
import { AlarmRow } from './AlarmRow';
import { NoMatchingAlarms } from './NoMatchingAlarms';
import { OnDutyRow } from './OnDutyRow';

function SelectableAlarmRow({ alarm, selection, onOpenAlarm }) {
  const isSelectable = selection.isSelectable(alarm);
  const isChecked = selection.isSelected(alarm);
  const toggleAlarm = () => selection.toggleAlarm(alarm);

  if (!selection.isActive) {
    return (
      <AlarmRow
        alarm={alarm}
        onPress={() => onOpenAlarm(alarm)}
        onLongPress={isSelectable ? toggleAlarm : undefined}
      />
    );
  }
  if (!isSelectable) {
    return <AlarmRow alarm={alarm} isDisabled leading={<View style={styles.checkMark} />} />;
  }
  return (
    <AlarmRow
      alarm={alarm}
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleAlarm}
      leading={
        <View style={styles.checkMark}>
          <CheckMark isChecked={isChecked} />
        </View>
      }
    />
  );
}

/** selection comes from useAlarmSelection. */
export function OpenAlarmList({ alarms, selection, onOpenAlarm }) {
  const dutyCard = (
    <View style={styles.header}>
      <ListSection>
        <OnDutyRow />
      </ListSection>
    </View>
  );
  const emptyState = (
    <NoMatchingAlarms title="No open alarms match">
      <EmptyState
        icon="check-circle-outline"
        color="online"
        title="No open alarms"
        message="An alarm appears here as soon as a site reports a problem or goes silent."
      />
    </NoMatchingAlarms>
  );
  return (
    <QueryState query={useFleetQuery()}>
      {() => (
        <VirtualList
          isCard
          data={alarms}
          renderItem={({ item }) => (
            <SelectableAlarmRow alarm={item} selection={selection} onOpenAlarm={onOpenAlarm} />
          )}
          ListHeaderComponent={dutyCard}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
  checkMark: { width: 40, alignItems: 'center' },
});
