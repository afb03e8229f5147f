import { ALARM_TYPES } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { countBy } from 'es-toolkit';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { formatCount, formatNumber } from '../../helpers/formatNumbers';
import { joinDetails } from '../../helpers/text';
import { useAcknowledgementForm } from '../../hooks/alarms/useAcknowledgementForm';
import { useIsOffline } from '../../hooks/useConnection';
import { AcknowledgementSheet } from './AcknowledgementSheet';

function formatActionLabel(alarms) {
  return alarms.length > 0 ? `Acknowledge ${formatCount(alarms.length, 'alarm')}` : 'Acknowledge';
}

function SelectionSheet({ alarms, onAcknowledged, onClose }) {
  const form = useAcknowledgementForm(alarms, onAcknowledged);
  const typeCounts = Object.entries(countBy(alarms, ({ type }) => ALARM_TYPES[type].label));
  return (
    <AcknowledgementSheet
      title={formatActionLabel(alarms)}
      subtitle={joinDetails(
        ...typeCounts.map(([label, count]) => `${label}\u00A0${formatNumber(count)}`),
      )}
      form={form}
      onClose={onClose}
    />
  );
}

/** Acknowledges the alarms that selection, from useAlarmSelection, holds when it is pressed. */
export function SelectionFooter({ selection }) {
  const { selectedAlarms, endSelection } = selection;
  const isOffline = useIsOffline();
  const [sheetAlarms, setSheetAlarms] = useState(null);
  return (
    <>
      <Button
        label={formatActionLabel(selectedAlarms)}
        isDisabled={isOffline || selectedAlarms.length === 0}
        onPress={() => setSheetAlarms(selectedAlarms)}
      />
      {sheetAlarms ? (
        <SelectionSheet
          alarms={sheetAlarms}
          onAcknowledged={endSelection}
          onClose={() => setSheetAlarms(null)}
        />
      ) : null}
    </>
  );
}
