import {
  DEFAULT_THRESHOLDS,
  thresholdsSchema,
} from '@mastwatch/functions/domain/schemas/organisation';
import { TextButton } from '../../components/controls/TextButton';
import { NumberField } from '../../components/fields/NumberField';
import { FormScreen } from '../../components/layout/FormScreen';
import { THRESHOLD_FIELDS } from '../../helpers/accounts/thresholdFields';
import { useOrganisationForm } from '../../hooks/accounts/useOrganisationForm';

const FIELD_NAMES = Object.keys(THRESHOLD_FIELDS);

export function ThresholdsScreen() {
  const form = useOrganisationForm({
    schema: thresholdsSchema,
    successMessage: 'Saved. Alarms follow within a minute.',
  });

  return (
    <FormScreen
      form={form}
      title="Alarm thresholds"
      subtitle="For every site"
      submitLabel="Save thresholds"
    >
      {FIELD_NAMES.map((name, index) => (
        <NumberField
          key={name}
          {...THRESHOLD_FIELDS[name]}
          form={form}
          name={name}
          nextField={FIELD_NAMES[index + 1]}
        />
      ))}
      <TextButton
        icon="restore"
        label="Restore defaults"
        onPress={() => form.reset(DEFAULT_THRESHOLDS, { keepDefaultValues: true })}
      />
    </FormScreen>
  );
}
