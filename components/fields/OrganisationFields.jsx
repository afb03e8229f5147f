import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { listTimeZoneOptions } from '../../helpers/accounts/timeZones';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

/** The fields "name" and "timeZone" of form. */
export function OrganisationFields({ form, timeZoneHint }) {
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  const options = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Organisation name"
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="done"
      />
      <SelectField
        form={form}
        name="timeZone"
        label="Time zone"
        hint={timeZoneHint}
        options={options}
        searchPlaceholder="Search by city"
      />
    </>
  );
}
