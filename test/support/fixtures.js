/** Creates test data through the public callables. Tests share the emulators, not organisations. */
import { randomUUID } from 'node:crypto';
import { createGatewayClient } from '../../dev/client/gatewayClient.js';
import { signUp } from '../../dev/client/userClient.js';

const ASSET_DEFAULTS = {
  generator: {
    name: 'Generator 1',
    serial: 'DG-1',
    ratedValue: 16,
    ratedUnit: 'kW',
    tankLitres: 200,
    commands: ['start', 'stop', 'set_auto_mode'],
  },
  battery: {
    name: 'Battery bank A',
    serial: 'BT-1',
    ratedValue: 30,
    ratedUnit: 'kWh',
    commands: ['start_test', 'stop_test'],
  },
  rectifier: {
    name: 'Rectifier',
    serial: 'RC-1',
    ratedValue: 12,
    ratedUnit: 'kW',
    commands: ['boost_charge', 'float_charge'],
  },
  grid_meter: { name: 'Grid meter', serial: 'GM-1', ratedValue: 20, ratedUnit: 'kW', commands: [] },
  solar: { name: 'Solar array', serial: 'PV-1', ratedValue: 6, ratedUnit: 'kW', commands: [] },
  air_con: {
    name: 'Air conditioner',
    serial: 'AC-1',
    ratedValue: 2,
    ratedUnit: 'kW',
    commands: ['turn_on', 'turn_off', 'set_temperature'],
  },
  door: {
    name: 'Shelter door',
    serial: 'DR-1',
    ratedValue: null,
    ratedUnit: '',
    commands: ['unlock', 'lock'],
  },
};

export function createCredentials() {
  return { email: `user-${randomUUID().slice(0, 13)}@example.com`, password: randomUUID() };
}

/** Returns the client of a new account that has no organisation. */
export function createUser() {
  return signUp(createCredentials());
}

/** Returns the client of a new organisation's Administrator, with its orgId. */
export async function createAdmin(overrides = {}) {
  const user = await createUser();
  const { orgId } = await user.call('createOrganisation', {
    name: 'Rift Valley Towers',
    timeZone: 'Africa/Nairobi',
    displayName: 'Network operations',
    ...overrides,
  });
  return { ...user, orgId };
}

/** Returns the client of a new member of admin's organisation, with its orgId. */
export async function createMember(admin, { role, groupIds = [], displayName = `Duty ${role}` }) {
  const user = await createUser();
  const invitation = { email: user.email, role, groupIds, hasAllGroups: groupIds.length === 0 };
  const { code } = await admin.call('createInvitation', invitation);
  await user.call('acceptInvitation', { code, displayName });
  return { ...user, orgId: admin.orgId };
}

/** Returns the new group's id. */
export async function createGroup(admin, name = 'North') {
  const { groupId } = await admin.call('saveGroup', { name });
  return groupId;
}

/** Returns valid saveSite data with a unique code and gatewayId. */
export function buildSiteData(overrides = {}) {
  const code = overrides.code ?? `NK-${randomUUID().slice(0, 6).toUpperCase()}`;
  return {
    name: 'Menengai Ridge',
    code,
    groupId: null,
    lat: -0.2,
    lng: 36.07,
    addressNote: '',
    gatewayId: `GW-${code}`,
    ...overrides,
  };
}

/** Returns valid saveAsset data for a siteId and type. */
export function buildAssetData({ type = 'generator', ...overrides }) {
  return {
    type,
    make: '',
    model: '',
    installDate: null,
    pointMap: [],
    ...ASSET_DEFAULTS[type],
    ...overrides,
  };
}

/** Returns the saveSite data with its siteId. */
export async function createSite(admin, overrides) {
  const data = buildSiteData(overrides);
  return { ...data, ...(await admin.call('saveSite', data)) };
}

/** Returns the saveAsset data with its assetId. */
export async function createAsset(admin, overrides) {
  const data = buildAssetData(overrides);
  return { ...data, ...(await admin.call('saveAsset', data)) };
}

/** Issues a key for site and returns its gateway client. */
export async function createGateway(admin, { siteId, gatewayId }) {
  const { keys } = await admin.call('issueGatewayKeys', { siteIds: [siteId] });
  return createGatewayClient({ gatewayId, gatewayKey: keys[0].gatewayKey });
}

/**
 * Creates a site that has a key and one asset of each of assetTypes, and has not reported yet.
 * Returns createSite's result with {gateway, assetIds: {type: assetId}}.
 */
export async function createEquippedSite(admin, { assetTypes = ['generator'], ...overrides } = {}) {
  const site = await createSite(admin, overrides);
  const assetIds = {};
  for (const type of assetTypes) {
    assetIds[type] = (await createAsset(admin, { siteId: site.siteId, type })).assetId;
  }
  return { ...site, assetIds, gateway: await createGateway(admin, site) };
}
