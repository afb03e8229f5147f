import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../../components/display/Notice';
import { FieldRow } from '../../../components/fields/FieldFrame';
import { NumberField } from '../../../components/fields/NumberField';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { parseCoordinatePair } from '../../../helpers/coordinates';
import { useCurrentLocation } from '../../../hooks/admin/useCurrentLocation';

const COORDINATE_FIELDS = ['lat', 'lng'];

const FAILURE_NOTICES = {
  denied: {
    title: 'Location access is off',
    message:
      'Type the coordinates, or allow Mastwatch to use your location in the phone’s settings.',
  },
  unavailable: {
    title: 'Couldn’t find your location',
    message: 'Check that location is switched on and try again outdoors, or type the coordinates.',
  },
};

/** An error about a missing coordinate must also clear when the other coordinate is emptied. */
function useCoordinateRevalidation({ control, getFieldState, trigger }) {
  const [lat, lng] = useWatch({ control, name: COORDINATE_FIELDS });
  useEffect(() => {
    const invalidFields = COORDINATE_FIELDS.filter((name) => getFieldState(name).invalid);
    if (invalidFields.length > 0) trigger(invalidFields);
  }, [lat, lng, getFieldState, trigger]);
}

export function LocationFields({ form, nextField }) {
  const { requestLocation, isLocating, failure } = useCurrentLocation(form.setFieldValues);
  useCoordinateRevalidation(form);

  function fillFromPair(text) {
    const coordinates = parseCoordinatePair(text);
    if (!coordinates) return false;
    form.setFieldValues(coordinates);
    // A pair that is being typed, not pasted, continues in the longitude.
    form.setFocus('lng');
    return true;
  }

  return (
    <>
      <SectionTitle
        title="Location"
        action={{
          label: 'Use current location',
          icon: 'crosshairs-gps',
          isBusy: isLocating,
          onPress: requestLocation,
        }}
      />
      {failure ? <Notice icon="crosshairs-off" {...FAILURE_NOTICES[failure]} /> : null}
      <FieldRow form={form}>
        <NumberField
          form={form}
          name="lat"
          label="Latitude"
          nextField="lng"
          interceptText={fillFromPair}
        />
        <NumberField
          form={form}
          name="lng"
          label="Longitude"
          nextField={nextField}
          interceptText={fillFromPair}
        />
      </FieldRow>
    </>
  );
}
