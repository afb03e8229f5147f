import { addDays } from '@mastwatch/functions/domain/time';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { ErrorText } from '../../components/display/ErrorText';
import { DateBox } from '../../components/fields/DateField';
import { Sheet } from '../../components/sheets/Sheet';
import { useHistoryExport } from '../../hooks/transfer/useRecordExport';
import { useToday } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useConnection';
import { ShareRow } from './ShareRows';

const DEFAULT_DAY_COUNT = 30;

function HistoryExportSheet({ collectionName, onClose }) {
  const isOffline = useIsOffline();
  const today = useToday();
  const [startDate, setStartDate] = useState(addDays(today, 1 - DEFAULT_DAY_COUNT));
  const [endDate, setEndDate] = useState(today);
  const share = useHistoryExport(collectionName, onClose);

  return (
    <Sheet
      title={`Export ${collectionName}`}
      subtitle="Times are in your organisation’s time zone."
      onClose={onClose}
    >
      <DateBox label="First day" date={startDate} maxDate={endDate} onChange={setStartDate} />
      <DateBox
        label="Last day"
        date={endDate}
        minDate={startDate}
        maxDate={today}
        onChange={setEndDate}
      />
      <ErrorText message={share.refusalMessage} />
      <Button
        label="Share CSV file"
        isBusy={share.isRunning}
        isDisabled={isOffline}
        onPress={() => share.run({ startDate, endDate })}
      />
    </Sheet>
  );
}

/** collectionName is alarms or commands. */
export function HistoryExportRow({ collectionName, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ShareRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <HistoryExportSheet collectionName={collectionName} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}
