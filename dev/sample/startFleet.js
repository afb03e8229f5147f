import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { exitSignal } from '../processes/supervisor.js';
import { runGateways } from '../simulator/runGateways.js';
import { addSampleActivity } from './activity.js';
import { seedFleet } from './seedFleet.js';

const REPORT_INTERVAL_MS = 12 * SECOND_MS;

/** Seeds the sample fleet. Its gateways then run until the command ends. */
export async function startFleet() {
  console.log('Creating the sample fleet and five weeks of its history…');
  const fleet = await seedFleet();
  runGateways({
    orgId: fleet.orgId,
    gateways: fleet.gateways,
    reportIntervalMs: REPORT_INTERVAL_MS,
    signal: exitSignal,
  });
  addSampleActivity(fleet).catch((error) => {
    if (!exitSignal.aborted) console.error('addSampleActivity failed:', error);
  });
}
