import { useEffect, useState } from 'react';
import { RoundButton } from '../../components/controls/RoundButton';
import { TextButton } from '../../components/controls/TextButton';
import { Screen } from '../../components/layout/Screen';
import { countUnacknowledgedAlarms } from '../../helpers/alarms/selectAlarms';
import { formatNumber } from '../../helpers/formatNumbers';
import { useMatchingOpenAlarms } from '../../hooks/alarms/useAlarmLists';
import { useAlarmSelection } from '../../hooks/alarms/useAlarmSelection';
import { useAlarmView } from '../../hooks/alarms/useAlarmView';
import { useIsOffline } from '../../hooks/useConnection';
import { AlarmSheet } from './AlarmSheet';
import { AlarmToolbar } from './AlarmToolbar';
import { ClearedAlarmList } from './ClearedAlarmList';
import { LinkedAlarmSheet } from './LinkedAlarmSheet';
import { OpenAlarmList } from './OpenAlarmList';
import { SelectionFooter } from './SelectionFooter';

function describeAcknowledgements(openAlarms) {
  if (openAlarms.length === 0) return null;
  const count = countUnacknowledgedAlarms(openAlarms);
  return count > 0 ? `${formatNumber(count)} not acknowledged` : 'All acknowledged';
}

/** Returns the Screen props that apply while alarms are being selected. */
function getSelectionProps(selection) {
  const { selectedAlarms, selectableCount, selectAll, selectNone, endSelection } = selection;
  return {
    kind: 'close',
    onBack: endSelection,
    title: `${formatNumber(selectedAlarms.length)} selected`,
    actions:
      selectedAlarms.length < selectableCount ? (
        <TextButton label="Select all" onPress={selectAll} />
      ) : (
        <TextButton label="Select none" onPress={selectNone} />
      ),
    footer: <SelectionFooter selection={selection} />,
  };
}

export function AlarmsScreen({ navigation, route }) {
  const { tab, filters, areFiltersShown, setTab, toggleFilters, resetView } = useAlarmView();
  const openAlarms = useMatchingOpenAlarms(filters);
  const selection = useAlarmSelection(openAlarms);
  const isOffline = useIsOffline();
  const [openedAlarm, setOpenedAlarm] = useState(null);
  const linkedAlarmId = route.params?.alarmId;

  // A filter left from an earlier visit could hide a new alarm.
  useEffect(() => resetView, [resetView]);

  function changeTab(nextTab) {
    selection.endSelection();
    setTab(nextTab);
  }

  const actions = (
    <>
      {tab === 'open' && selection.selectableCount > 0 ? (
        <RoundButton
          icon="format-list-checks"
          label="Select alarms"
          isDisabled={isOffline}
          onPress={selection.selectNone}
        />
      ) : null}
      <RoundButton
        icon={areFiltersShown ? 'filter-variant-remove' : 'filter-variant'}
        label={areFiltersShown ? 'Remove filters' : 'Filter alarms'}
        onPress={toggleFilters}
      />
    </>
  );

  return (
    <Screen
      title="Alarms"
      subtitle={describeAcknowledgements(openAlarms)}
      actions={actions}
      toolbar={<AlarmToolbar openCount={openAlarms.length} onChangeTab={changeTab} />}
      isScrollable={false}
      {...(selection.isActive && getSelectionProps(selection))}
    >
      {tab === 'open' ? (
        <OpenAlarmList alarms={openAlarms} selection={selection} onOpenAlarm={setOpenedAlarm} />
      ) : (
        <ClearedAlarmList filters={filters} onOpenAlarm={setOpenedAlarm} />
      )}
      {openedAlarm ? (
        <AlarmSheet initialAlarm={openedAlarm} onClose={() => setOpenedAlarm(null)} />
      ) : null}
      {linkedAlarmId ? (
        <LinkedAlarmSheet
          alarmId={linkedAlarmId}
          onClose={() => navigation.setParams({ alarmId: undefined })}
        />
      ) : null}
    </Screen>
  );
}
