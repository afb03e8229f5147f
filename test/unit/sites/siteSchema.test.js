import { groupSchema } from '@mastwatch/functions/domain/schemas/group';
import { siteSchema } from '@mastwatch/functions/domain/schemas/site';
import { validateInput } from '@mastwatch/functions/domain/schemas/validate';
import { buildSiteData } from '../../support/fixtures.js';

const validateSite = (overrides) => validateInput(siteSchema, buildSiteData(overrides));

describe('siteSchema', () => {
  test('words a latitude out of range for the server and for the form', () => {
    expect(validateSite({ lat: 95 }).error).toEqual({
      field: 'lat',
      message: 'lat must be in [-90, 90], got 95',
      userMessage: 'Latitude must be between −90 and 90.',
    });
  });

  test.each([
    [0, 0],
    [-90, 180],
    [null, null],
  ])('accepts lat %p with lng %p', (lat, lng) => {
    expect(validateSite({ lat, lng }).data).toMatchObject({ lat, lng });
  });

  test.each([
    [{ lat: 0, lng: null }, 'lng'],
    [{ lat: null, lng: 0 }, 'lat'],
    [{ lng: -180.1 }, 'lng'],
    [{ lat: NaN }, 'lat'],
    [{ lat: '12' }, 'lat'],
    [{ code: 'A' }, 'code'],
    [{ code: 'A'.repeat(21) }, 'code'],
    [{ code: 'NK/014' }, 'code'],
    [{ name: '  ' }, 'name'],
    [{ gatewayId: '' }, 'gatewayId'],
    [{ groupId: '../other' }, 'groupId'],
  ])('refuses %p at the field %s', (overrides, field) => {
    expect(validateSite(overrides).error.field).toBe(field);
  });

  test('trims code and gatewayId', () => {
    const { data } = validateSite({ code: ' NK-014 ', gatewayId: ' GW-42 ' });

    expect(data).toMatchObject({ code: 'NK-014', gatewayId: 'GW-42' });
  });

  test('drops the fields that only the server writes', () => {
    expect(validateSite({ status: 'online' }).data).not.toHaveProperty('status');
  });
});

describe('groupSchema', () => {
  test('accepts a name of 60 characters', () => {
    expect(groupSchema.safeParse({ name: 'N'.repeat(60) }).success).toBe(true);
  });

  test.each(['', 'N'.repeat(61), ' ungrouped '])('refuses the name %p', (name) => {
    expect(validateInput(groupSchema, { name }).error.field).toBe('name');
  });
});
