import { callFunction } from '../../../dev/client/userClient.js';
import {
  buildAssetData,
  buildSiteData,
  createAdmin,
  createEquippedSite,
  createGroup,
  createMember,
  createUser,
} from '../../support/fixtures.js';

const DATA_BUILDERS = {
  saveGroup: ({ groupId }) => ({ groupId, name: 'South' }),
  deleteGroup: ({ groupId }) => ({ groupId }),
  saveSite: ({ siteId }) => buildSiteData({ siteId }),
  moveSites: ({ siteId }) => ({ siteIds: [siteId], groupId: null }),
  deleteSite: ({ siteId }) => ({ siteId }),
  issueGatewayKeys: ({ siteId }) => ({ siteIds: [siteId] }),
  saveAsset: ({ siteId }) => buildAssetData({ siteId, serial: 'DG-2' }),
  deleteAsset: ({ assetIds }) => ({ assetId: assetIds.generator }),
  importSites: ({ code }) => ({ rows: [{ code }], dryRun: true }),
  importAssets: ({ code }) => ({ rows: [{ siteCode: code, serial: 'DG-1' }], dryRun: true }),
};
const FUNCTION_NAMES = Object.keys(DATA_BUILDERS);

const callers = {};
let site;

const callAs = (caller, functionName) =>
  callers[caller].call(functionName, DATA_BUILDERS[functionName](site));

beforeAll(async () => {
  const admin = await createAdmin();
  site = await createEquippedSite(admin, { groupId: await createGroup(admin) });
  callers.operator = await createMember(admin, { role: 'operator' });
  callers.viewer = await createMember(admin, { role: 'viewer' });
  callers.nonMember = await createUser();
  callers.otherAdmin = await createAdmin();
  callers.signedOut = { call: callFunction };
});

describe.each(FUNCTION_NAMES)('%s', (functionName) => {
  test.each([
    ['operator', 'permission-denied'],
    ['viewer', 'permission-denied'],
    ['nonMember', 'permission-denied'],
    ['signedOut', 'unauthenticated'],
  ])('refuses the caller %s with %s', async (caller, code) => {
    await expect(callAs(caller, functionName)).rejects.toMatchObject({ code });
  });
});

describe("another organisation's Administrator", () => {
  test.each(FUNCTION_NAMES.filter((name) => !name.startsWith('import')))(
    'gets not-found from %s',
    async (functionName) => {
      await expect(callAs('otherAdmin', functionName)).rejects.toMatchObject({ code: 'not-found' });
    },
  );

  test('imports the same code as a site of their own', async () => {
    expect(await callAs('otherAdmin', 'importSites')).toMatchObject({ createdCount: 1 });
  });

  test('cannot import assets into the site', async () => {
    const { errors } = await callAs('otherAdmin', 'importAssets');

    expect(errors).toMatchObject([{ code: 'unknown_site' }]);
  });
});
