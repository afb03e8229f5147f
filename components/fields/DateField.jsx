import { useState } from 'react';
import { useController } from 'react-hook-form';
import { formatDate } from '../../helpers/formatTimes';
import { DatePickerSheet } from '../sheets/DatePickerSheet';
import { SelectBox } from './SelectField';

/** Chooses a YYYY-MM-DD date. With isClearable, onChange may receive null. */
export function DateBox({ label, date, minDate, maxDate, isClearable, onChange, ...boxProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox
        placeholder="Not set"
        {...boxProps}
        label={label}
        icon="calendar-blank-outline"
        valueLabel={date ? formatDate(date) : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <DatePickerSheet
          title={label}
          date={date}
          minDate={minDate}
          maxDate={maxDate}
          isClearable={isClearable && Boolean(date)}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

/** A DateBox bound to form's field name. */
export function DateField({ form, name, ...boxProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DateBox
      {...boxProps}
      date={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
