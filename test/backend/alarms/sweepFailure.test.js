import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import { createAdmin, createEquippedSite } from '../../support/fixtures.js';
import { setStoredDocument } from '../../support/storedDocuments.js';
import { backdateLastSeen, readAlarms } from '../telemetry/siteDocuments.js';

const DAMAGED_READINGS_PATH = 'orgs/damaged/readings/damaged';

afterAll(() => setStoredDocument(DAMAGED_READINGS_PATH, {}));

test('sweepOfflineSites reaches the sites after one that fails', async () => {
  const admin = await createAdmin();
  const site = await createEquippedSite(admin, { assetTypes: [] });
  await site.gateway.reportValues({});
  await backdateLastSeen(admin, site, 16);
  await setStoredDocument(DAMAGED_READINGS_PATH, {
    offlineAfterMin: 1,
    lastSeenAt: new Date(0),
    ingestState: '{',
  });

  await expect(runScheduledFunction('sweepOfflineSites')).rejects.toThrow();

  expect(await readAlarms(admin, site)).toMatchObject([{ type: 'offline' }]);
});
