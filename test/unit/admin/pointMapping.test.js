import { validateInput } from '@mastwatch/functions/domain/schemas/validate';
import {
  createMappingSchema,
  describeConversion,
  describeExample,
  getMappingFormValues,
  listUnmappedPoints,
} from '../../../helpers/admin/pointMapping';

const FUEL_ENTRY = { sourcePoint: 'R1027', point: 'fuel_pct', scale: 0.1, offset: -40 };
const STATE_ENTRY = { sourcePoint: 'R1408', point: 'run_state', valueMap: { 0: 0, 3: 1, 8: 1 } };

function submitMapping(entry, edits = {}, otherEntries = []) {
  const schema = createMappingSchema({ assetType: 'generator', otherEntries });
  return validateInput(schema, { ...getMappingFormValues(entry, 'generator'), ...edits });
}

describe('the mapping form', () => {
  test.each([FUEL_ENTRY, STATE_ENTRY])(
    'returns the unedited entry for $point as it was',
    (entry) => {
      expect(submitMapping(entry).data).toEqual(entry);
    },
  );

  test('stores device values as canonical numbers', () => {
    const { data } = submitMapping(STATE_ENTRY, { deviceValues: ['00', '3 8', '', '', '−1'] });

    expect(data.valueMap).toEqual({ 0: 0, 3: 1, 8: 1, '-1': 4 });
  });

  test.each([
    [['0', 'run', '', '', ''], 'deviceValues.1', '“run” isn’t a number.'],
    [['0', '3', '3', '', ''], 'deviceValues.2', '3 already means Running.'],
    [['', '', '', '', ''], 'deviceValues.0', 'Enter a value for at least one state.'],
    [[], 'deviceValues.0', 'Enter a value for at least one state.'],
  ])('refuses the device values %j at %s', (deviceValues, field, userMessage) => {
    expect(submitMapping(STATE_ENTRY, { deviceValues }).error).toMatchObject({
      field,
      userMessage,
    });
  });

  test('ignores an invalid scale that an enumerated point hides', () => {
    expect(submitMapping(STATE_ENTRY, { scale: NaN }).data).toEqual(STATE_ENTRY);
  });

  test('requires a reading', () => {
    expect(submitMapping({ sourcePoint: 'R1' }).error.userMessage).toBe('Choose a reading.');
  });

  test('refuses a name that another entry maps', () => {
    const { error } = submitMapping(STATE_ENTRY, { sourcePoint: 'r1027' }, [FUEL_ENTRY]);

    expect(error.userMessage).toBe('“r1027” is already mapped.');
  });
});

test.each([
  [FUEL_ENTRY, '× 0.1 − 40'],
  [{ ...FUEL_ENTRY, scale: 1, offset: 0 }, 'No conversion'],
  [STATE_ENTRY, 'Stopped 0 · Running 3, 8'],
])('describes %j as %p', (entry, description) => {
  expect(describeConversion(entry, 'generator')).toBe(description);
});

test('applies the scale before the offset in the example', () => {
  expect(describeExample({ scale: 0.1, offset: -40 }, { unit: '°C' })).toBe(
    'When the device sends 100, Mastwatch reads −30\u00A0°C.',
  );
});

test('lists only the unknown points of the serial that are still unmapped', () => {
  const rejectedPoints = [
    { assetSerial: 'dg-1', point: 'R1408', reason: 'unknown_point' },
    { assetSerial: 'DG-1', point: 'r1027', reason: 'unknown_point' },
    { assetSerial: 'DG-1', point: 'power_kw', reason: 'out_of_range' },
    { assetSerial: 'DG-2', point: 'R9', reason: 'unknown_point' },
  ];

  expect(listUnmappedPoints({ rejectedPoints, serial: 'DG-1', pointMap: [FUEL_ENTRY] })).toEqual([
    'R1408',
  ]);
});
