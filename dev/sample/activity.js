/** Recent work by the test users, so that the command, alarm and audit screens have content. */
import '../setEmulatorEnvironment.js';
import { randomUUID } from 'node:crypto';
import { getCollectionRef } from '../../functions/common/database.js';
import { readDocuments } from '../../functions/common/documents.js';

const COMMANDS = [
  { siteName: 'Bahati Market', assetType: 'generator', action: 'set_auto_mode' },
  {
    siteName: 'Menengai Ridge',
    assetType: 'air_con',
    action: 'set_temperature',
    parameters: { setpointC: 28 },
  },
  { siteName: 'Marigat Town', assetType: 'generator', action: 'start' },
  { siteName: 'Subukia Viewpoint', assetType: 'door', action: 'lock' },
];

const ACKNOWLEDGEMENTS = [
  { siteName: 'Menengai Ridge', alarmType: 'mains_fail', note: 'Reported to the utility.' },
  { siteName: 'Solai Dam', alarmType: 'low_soh', note: 'A replacement bank is on order.' },
];

/** fleet is seedFleet's result. Its gateways must be running, to take the commands. */
export async function addSampleActivity({ orgId, operator, admin, sites }) {
  const getSiteId = (siteName) => sites.find(({ name }) => name === siteName).siteId;
  const readSiteDocuments = (collectionName, siteName) =>
    readDocuments(
      getCollectionRef(orgId, collectionName).where('siteId', '==', getSiteId(siteName)),
    );

  for (const { siteName, assetType, ...command } of COMMANDS) {
    const assets = await readSiteDocuments('assets', siteName);
    const assetId = assets.find(({ type }) => type === assetType).id;
    await operator.call('sendCommand', { commandId: randomUUID(), assetId, ...command });
  }
  for (const { siteName, alarmType, note } of ACKNOWLEDGEMENTS) {
    const alarms = await readSiteDocuments('alarms', siteName);
    const alarm = alarms.find(({ type, isOpen }) => isOpen && type === alarmType);
    await operator.call('acknowledgeAlarms', { alarmIds: [alarm.id], note });
  }
  await admin.call('setMaintenanceLock', {
    siteId: getSiteId('Lanet Airstrip'),
    reason: '500-hour generator service',
  });
}
