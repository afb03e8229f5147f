/** Creates the sample organisation through the callables, as its Administrator would. */
import '../setEmulatorEnvironment.js';
import { pick } from 'es-toolkit';
import { getCollectionRef } from '../../functions/common/database.js';
import { readDocuments } from '../../functions/common/documents.js';
import { loadFunction } from '../client/http.js';
import { signUp } from '../client/userClient.js';
import { listSampleAssets } from './equipment.js';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './logins.js';
import { SAMPLE_SITES } from './sites.js';

/** These are called one after another, so they are loaded together first. */
const SETUP_FUNCTION_NAMES = [
  'createOrganisation',
  'importSites',
  'importAssets',
  'issueGatewayKeys',
];

const ADDRESS_NOTES = [
  'Gate key is with the caretaker. Phone ahead after 18:00.',
  'Murram track for the last 3 km; four-wheel drive in the rains.',
  '',
  'Behind the water tank. Fuel lorries use the lower gate.',
];

function signUpLogin({ email }) {
  return signUp({ email, password: SAMPLE_PASSWORD });
}

async function importRows(admin, functionName, rows) {
  const { errors } = await admin.call(functionName, { rows, dryRun: false });
  if (errors.length > 0) throw new Error(`${functionName} refused rows: ${JSON.stringify(errors)}`);
}

function buildSiteRow(site) {
  return {
    ...pick(site, ['code', 'name', 'groupName', 'lat', 'lng', 'gatewayId']),
    addressNote: ADDRESS_NOTES[site.seed % ADDRESS_NOTES.length],
  };
}

async function addMember(admin, role, groups) {
  const { email, displayName, groupName } = SAMPLE_LOGINS[role];
  const groupIds = groups.filter(({ name }) => name === groupName).map(({ id }) => id);
  const { code } = await admin.call('createInvitation', { email, role, groupIds });
  const member = await signUpLogin({ email });
  await member.call('acceptInvitation', { code, displayName });
  return member;
}

/** Returns the clients {operator, viewer} of the other two test logins. */
export async function addSampleMembers({ orgId, admin }) {
  const groups = await readDocuments(getCollectionRef(orgId, 'groups'));
  return {
    operator: await addMember(admin, 'operator', groups),
    viewer: await addMember(admin, 'viewer', groups),
  };
}

async function issueKeys(admin, orgId) {
  const storedSites = await readDocuments(getCollectionRef(orgId, 'sites'));
  const sites = SAMPLE_SITES.filter(({ plantType }) => plantType !== 'none').map((site) => ({
    ...site,
    siteId: storedSites.find(({ code }) => code === site.code).id,
  }));
  const { keys } = await admin.call('issueGatewayKeys', {
    siteIds: sites.map(({ siteId }) => siteId),
  });
  return sites.map((site) => ({ ...site, ...keys.find(({ siteId }) => siteId === site.siteId) }));
}

/** Returns {orgId, admin, sites}. sites are those with equipment, with siteId and gatewayKey. */
export async function createSampleOrganisation(nowMs) {
  await Promise.all(SETUP_FUNCTION_NAMES.map(loadFunction));
  const admin = await signUpLogin(SAMPLE_LOGINS.admin);
  const { orgId } = await admin.call('createOrganisation', {
    name: 'Rift Valley Towers',
    timeZone: 'Africa/Nairobi',
    displayName: SAMPLE_LOGINS.admin.displayName,
  });
  await importRows(admin, 'importSites', SAMPLE_SITES.map(buildSiteRow));
  const assetRows = SAMPLE_SITES.flatMap((site) => listSampleAssets(site, nowMs));
  await importRows(admin, 'importAssets', assetRows);
  return { orgId, admin, sites: await issueKeys(admin, orgId) };
}
