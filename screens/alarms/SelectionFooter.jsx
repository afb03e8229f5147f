import { ALARM_TYPES } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { countBy } from 'es-toolkit';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { FormSheet } from '../../components/sheets/FormSheet';
import { formatCount, formatNumber } from '../../helpers/formatNumbers';
import { joinDetails } from '../../helpers/text';
import { useAcknowledgementForm } from '../../hooks/alarms/useAcknowledgementForm';
import { useIsOffline } from '../../hooks/useConnection';
import { AcknowledgementFields } from './AcknowledgementFields';

function formatActionLabel(alarms) {
  return alarms.length > 0 ? `Acknowledge ${formatCount(alarms.length, 'alarm')}` : 'Acknowledge';
}

function SelectionSheet({ alarms, onAcknowledged, onClose }) {
  const form = useAcknowledgementForm(alarms, onAcknowledged);
  const typeCounts = Object.entries(countBy(alarms, ({ type }) => ALARM_TYPES[type].label));
  return (
    <FormSheet
      title={formatActionLabel(alarms)}
      subtitle={joinDetails(
        ...typeCounts.map(([label, count]) => `${formatNumber(count)}\u00A0×\u00A0${label}`),
      )}
      form={form}
      onClose={onClose}
    >
      <AcknowledgementFields form={form} />
    </FormSheet>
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
