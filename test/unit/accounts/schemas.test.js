import { updateOrganisationSchema } from '@mastwatch/functions/domain/schemas/organisation';
import {
  acceptInvitationSchema,
  createInvitationSchema,
} from '@mastwatch/functions/domain/schemas/user';
import { validateInput } from '@mastwatch/functions/domain/schemas/validate';

describe('updateOrganisationSchema', () => {
  test.each([
    ['name', ' '],
    ['name', 'x'.repeat(61)],
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', '__proto__'],
    ['lowFuelPct', 0],
    ['lowFuelPct', '20'],
    ['lowSohPct', 100],
    ['offlineAfterMin', null],
  ])('refuses %s %p', (field, value) => {
    expect(validateInput(updateOrganisationSchema, { [field]: value }).error.field).toBe(field);
  });

  test('drops a field that is not a setting', () => {
    const { data } = validateInput(updateOrganisationSchema, { lowDcVoltageV: 46.5, id: 'other' });

    expect(data).toEqual({ lowDcVoltageV: 46.5 });
  });
});

describe('createInvitationSchema', () => {
  const INVITATION = { email: 'noc@example.com', role: 'operator', groupIds: ['north'] };

  test.each([
    ['email', { email: 'noc' }],
    ['email', { email: 'noc@example' }],
    ['email', { email: 'noc@example.com, ops@example.com' }],
    ['role', { role: 'owner' }],
    ['groupIds', { groupIds: [], hasAllGroups: false }],
    ['groupIds.0', { groupIds: ['north/sites'] }],
  ])('refuses the %s of %j', (field, overrides) => {
    const { error } = validateInput(createInvitationSchema, { ...INVITATION, ...overrides });

    expect(error.field).toBe(field);
  });

  test('keeps listed groups when hasAllGroups is also set', () => {
    const { data } = validateInput(createInvitationSchema, { ...INVITATION, hasAllGroups: true });

    expect(data.groupIds).toEqual(['north']);
  });
});

describe('acceptInvitationSchema', () => {
  test.each(['7K3M-9QX0-B2H1', ' 7k3m 9qx0 b2h1\n', '7K3M–9QXO–B2Hl'])('reads %p', (code) => {
    const { data } = validateInput(acceptInvitationSchema, { code, displayName: 'NOC' });

    expect(data.code).toBe('7K3M9QX0B2H1');
  });

  test('refuses a short code', () => {
    const { error } = validateInput(acceptInvitationSchema, { code: '7K3M', displayName: 'NOC' });

    expect(error.userMessage).toBe('Enter the 12 letters and digits of your invitation code.');
  });
});
