import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { getPointDefinition, POINTS } from '@mastwatch/functions/domain/points';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '../../../components/fields/FieldFrame';
import { Hint } from '../../../components/fields/Hint';
import { NumberField } from '../../../components/fields/NumberField';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import {
  createMappingSchema,
  describeExample,
  formatDeviceValues,
  getMappingFormValues,
} from '../../../helpers/admin/pointMapping';
import { useAppForm } from '../../../hooks/useAppForm';
import { DeleteButton } from '../DeleteButton';

function listPointOptions(assetType, otherEntries) {
  return Object.entries(POINTS[assetType])
    .filter(([point]) => !otherEntries.some((entry) => entry.point === point))
    .map(([point, { label, unit }]) => ({
      value: point,
      label: unit ? `${label} (${unit})` : label,
    }));
}

function ScaleFields({ form, definition }) {
  const [scale, offset] = useWatch({ control: form.control, name: ['scale', 'offset'] });
  return (
    <>
      <SectionTitle title="Conversion" />
      <FieldRow form={form}>
        <NumberField form={form} name="scale" label="Scale" nextField="offset" />
        <NumberField form={form} name="offset" label="Offset" />
      </FieldRow>
      <Hint>{describeExample({ scale, offset }, definition)}</Hint>
    </>
  );
}

function DeviceValueFields({ form, definition: { stateLabels } }) {
  return (
    <>
      <SectionTitle title="Device values" />
      <Hint>Enter the numbers that the device sends for each state, with commas between them.</Hint>
      {stateLabels.map((label, state) => (
        <TextField
          key={label}
          form={form}
          name={`deviceValues.${state}`}
          label={label}
          placeholder="Never sent"
          nextField={state < stateLabels.length - 1 ? `deviceValues.${state + 1}` : undefined}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      ))}
    </>
  );
}

/** Edits pointMap[entryIndex], or adds an entry, and hands the new pointMap back to Asset edit. */
export function PointMappingScreen({ route, navigation }) {
  const { assetType, pointMap, entryIndex, sourcePoint } = route.params;
  const editedEntry = pointMap[entryIndex];
  const otherEntries = pointMap.filter((entry) => entry !== editedEntry);
  const returnPointMap = (entries) =>
    navigation.popTo('AssetEdit', { pointMap: entries }, { merge: true });

  const form = useAppForm({
    schema: createMappingSchema({ assetType, otherEntries }),
    defaultValues: getMappingFormValues(editedEntry ?? { sourcePoint }, assetType),
    onSubmit: (newEntry) =>
      editedEntry
        ? pointMap.map((entry) => (entry === editedEntry ? newEntry : entry))
        : [...pointMap, newEntry],
    onSuccess: returnPointMap,
  });
  const point = useWatch({ control: form.control, name: 'point' });
  const definition = getPointDefinition(assetType, point);
  const ConversionFields = definition?.kind === 'enumeration' ? DeviceValueFields : ScaleFields;

  function resetDeviceValues(newPoint) {
    if (newPoint === point) return;
    form.setValue('deviceValues', formatDeviceValues(getPointDefinition(assetType, newPoint)));
  }

  function removeEntry() {
    form.allowLeaving();
    returnPointMap(otherEntries);
  }

  return (
    <FormScreen
      form={form}
      title={editedEntry ? 'Edit mapping' : 'Map a point'}
      subtitle={ASSET_TYPES[assetType].label}
      submitLabel={editedEntry ? 'Update mapping' : 'Add mapping'}
    >
      <TextField
        form={form}
        name="sourcePoint"
        label="Device point name"
        hint="As the gateway sends it: a name, a register or an OID."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SelectField
        form={form}
        name="point"
        label="Reading"
        options={listPointOptions(assetType, otherEntries)}
        onSelect={resetDeviceValues}
      />
      {definition ? <ConversionFields form={form} definition={definition} /> : null}
      {editedEntry ? <DeleteButton label="Remove mapping" onPress={removeEntry} /> : null}
    </FormScreen>
  );
}
