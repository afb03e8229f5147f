import { createAssetDraft, getNameForType } from '../../../helpers/admin/assetForm';

test('starts a new asset as a generator with all of its commands', () => {
  expect(createAssetDraft({})).toMatchObject({
    type: 'generator',
    serial: '',
    commands: ['start', 'stop', 'set_auto_mode'],
  });
});

test('takes the type of an unknown serial from the points sent with it', () => {
  const rejectedPoints = [
    { assetSerial: 'BT-9', point: 'power_kw' },
    { assetSerial: 'BT-9', point: 'soc_pct' },
    { assetSerial: 'DG-9', point: 'fuel_pct' },
  ];

  expect(createAssetDraft({ serial: 'BT-9', rejectedPoints }).type).toBe('battery');
});

test.each([
  ['Generator', 'Solar'],
  ['Standby set', 'Standby set'],
])('a generator named %p is named %p as a solar asset', (name, expectedName) => {
  expect(getNameForType({ name, type: 'generator' }, 'solar')).toBe(expectedName);
});
