import { useState } from 'react';
import { Platform } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { Button } from '../controls/Button';
import { TextButton } from '../controls/TextButton';
import { Sheet } from './Sheet';

/** Chooses a YYYY-MM-DD date in the system's calendar: a dialog on Android, otherwise in a sheet. */
export function DatePickerSheet({ title, date, minDate, maxDate, isClearable, onSelect, onClose }) {
  const { Calendar, CalendarDialog } = useServices();
  const today = useToday();
  const [draftDate, setDraftDate] = useState(date ?? today);
  const calendarProps = { date: draftDate, minDate, maxDate };

  function selectAndClose(selectedDate) {
    onClose();
    onSelect(selectedDate);
  }

  if (Platform.OS === 'android') {
    return (
      <CalendarDialog
        {...calendarProps}
        isClearable={isClearable}
        onSelect={selectAndClose}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Calendar {...calendarProps} onChange={setDraftDate} />
      <Button label="Done" onPress={() => selectAndClose(draftDate)} />
      {isClearable ? <TextButton label="Clear date" onPress={() => selectAndClose(null)} /> : null}
    </Sheet>
  );
}
