import { DATE_FORMAT } from '@mastwatch/functions/domain/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** The system's calendar works in the phone's zone; dates cross this module as YYYY-MM-DD. */
function convertToDateObject(date) {
  return date ? moment(date, DATE_FORMAT).toDate() : undefined;
}

function getPickerProps({ date, minDate, maxDate }, onDate) {
  return {
    mode: 'date',
    value: convertToDateObject(date),
    minimumDate: convertToDateObject(minDate),
    maximumDate: convertToDateObject(maxDate),
    onValueChange: (_event, dateObject) => onDate(moment(dateObject).format(DATE_FORMAT)),
  };
}

/** The inline calendar of iOS. */
export function Calendar({ onChange, ...dates }) {
  const { colors, dark: isDark } = useTheme();
  return (
    <DateTimePicker
      {...getPickerProps(dates, onChange)}
      display="inline"
      accentColor={colors.accentText}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.calendar}
    />
  );
}

/** Opens Android's calendar dialog once, when it mounts. */
export function CalendarDialog({ isClearable, onSelect, onClose, ...dates }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getPickerProps(dates, onSelect),
      neutralButton: isClearable ? { label: 'Clear date' } : undefined,
      onNeutralButtonPress: () => onSelect(null),
      onDismiss: onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
