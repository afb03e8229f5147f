import { ASSET_TYPES, NOMINAL_VOLTAGES_V } from '@mastwatch/functions/domain/assetTypes';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { AppText } from '../../../components/display/AppText';
import { ErrorText } from '../../../components/display/ErrorText';
import { NumberField } from '../../../components/fields/NumberField';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Row } from '../../../components/layout/Stack';
import { SPACE } from '../../../theme/tokens';

const VOLTAGE_OPTIONS = NOMINAL_VOLTAGES_V.map((value) => ({ value, label: `${value} V` }));

function SegmentedField({ form, name, label, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <>
      <Row>
        <AppText color="textMuted" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.control}>
          <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
        </View>
      </Row>
      <ErrorText message={fieldState.error?.message} />
    </>
  );
}

/** The rated figures that the chosen type has. A door has none. */
export function RatingSection({ form }) {
  const [type, ratedUnit] = useWatch({ control: form.control, name: ['type', 'ratedUnit'] });
  const { ratedUnits, hasTank, hasNominalVoltage } = ASSET_TYPES[type];
  if (ratedUnits.length === 0) return null;

  const unitOptions = ratedUnits.map((unit) => ({ value: unit, label: unit }));
  return (
    <>
      <SectionTitle title="Rating" />
      <NumberField
        form={form}
        name="ratedValue"
        label="Rated capacity"
        unit={ratedUnit}
        nextField={hasTank ? 'tankLitres' : undefined}
      />
      <SegmentedField form={form} name="ratedUnit" label="Unit" options={unitOptions} />
      {hasNominalVoltage ? (
        <SegmentedField
          form={form}
          name="nominalVoltageV"
          label="Nominal voltage"
          options={VOLTAGE_OPTIONS}
        />
      ) : null}
      {hasTank ? (
        <NumberField
          form={form}
          name="tankLitres"
          label="Tank size"
          unit="L"
          hint="Turns the fuel level into litres used and hours left."
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, paddingLeft: SPACE.xs },
  control: { flex: 1 },
});
