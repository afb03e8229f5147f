/** npm run dev:gateway -- <gatewayKey>: a simulated gateway for a developer's own site. */
import '../setEmulatorEnvironment.js';
import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { getDocumentRef, getGatewayRef } from '../../functions/common/database.js';
import { readDocument } from '../../functions/common/documents.js';
import { parseGatewayKey } from '../../functions/common/gatewayKeys.js';
import { createGatewayClient } from '../client/gatewayClient.js';
import { checkBackendRunning } from '../processes/prerequisites.js';
import { CommandError, exitSignal, runCommand } from '../processes/supervisor.js';
import { repeatTask } from '../repeatTask.js';
import { createPlant, installAssets } from '../simulator/plant.js';
import { runGateways } from '../simulator/runGateways.js';
import { SimulatedGateway } from '../simulator/SimulatedGateway.js';

const REPORT_INTERVAL_MS = 3 * SECOND_MS;
const UNMETERED_MAINS = { type: 'grid_meter', serial: null };

async function readSite(gatewayKey) {
  const credential = parseGatewayKey(gatewayKey);
  const gateway = credential && (await readDocument(getGatewayRef(credential.siteId)));
  if (!gateway || gateway.keyHash !== credential.keyHash || gateway.isSiteDeleted) {
    throw new CommandError(
      "No site has this gatewayKey. Issue one from a site's Connect gateway card.",
    );
  }
  return readDocument(getDocumentRef(gateway.orgId, 'sites', gateway.siteId));
}

/** A site without a grid meter still gets mains, so that a partly entered plant has power. */
async function readAssets(siteId) {
  const gateway = await readDocument(getGatewayRef(siteId));
  const assets = Object.values(gateway?.assets ?? {});
  return assets.some(({ type }) => type === 'grid_meter') ? assets : [...assets, UNMETERED_MAINS];
}

await runCommand(async () => {
  const [gatewayKey] = process.argv.slice(2);
  if (!gatewayKey) throw new CommandError('Usage: npm run dev:gateway -- <gatewayKey>');
  await checkBackendRunning();

  const { id: siteId, orgId, name, gatewayId, lng } = await readSite(gatewayKey);
  const gateway = new SimulatedGateway({
    siteId,
    client: createGatewayClient({ gatewayId, gatewayKey }),
    plant: createPlant({ devices: [], timeMs: Date.now(), lng: lng ?? 0 }),
  });

  /** The simulated equipment follows the site's assets as the developer edits them. */
  async function syncEquipment() {
    const assets = await readAssets(siteId);
    gateway.plant = installAssets(gateway.plant, assets);
  }

  repeatTask(syncEquipment, { intervalMs: SECOND_MS });
  console.log(`${gatewayId} reports for ${name} and takes its commands. Ctrl-C stops it.`);
  await runGateways({
    orgId,
    gateways: [gateway],
    reportIntervalMs: REPORT_INTERVAL_MS,
    signal: exitSignal,
  });
  return 1;
});
