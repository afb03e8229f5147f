/**
 * Drives simulated gateways within the limits of the Functions emulator, which starts one process
 * per concurrent request. The gateways report in turn, and none holds a poll: one query finds the
 * queued commands, and only their gateways call pollCommands.
 */
import '../setEmulatorEnvironment.js';
import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { getCollectionRef } from '../../functions/common/database.js';
import { readDocuments } from '../../functions/common/documents.js';
import { repeatTask } from '../repeatTask.js';

const COMMAND_QUERY_INTERVAL_MS = SECOND_MS;
const MAX_COMMAND_CONCURRENCY = 3;
const PERMANENT_ERROR_CODES = ['invalid_key', 'unknown_gateway'];

/**
 * Runs the gateways of orgId, each reporting every reportIntervalMs. A gateway stops when its key
 * is replaced or its site is deleted. Resolves when the last one has stopped or signal aborts.
 */
export async function runGateways({ orgId, gateways, reportIntervalMs, signal }) {
  const activeGateways = new Set(gateways);
  const busyGateways = new Set();
  const isFinished = () => signal.aborted || activeGateways.size === 0;
  let reportCount = 0;

  function handleError(gateway, error) {
    if (signal.aborted) return;
    const isPermanent = PERMANENT_ERROR_CODES.includes(error.code);
    if (isPermanent) activeGateways.delete(gateway);
    console.error(
      `A simulated gateway ${isPermanent ? 'stopped' : 'will retry'}: ${error.message}`,
    );
  }

  async function reportNextGateway() {
    const gateway = gateways[reportCount++ % gateways.length];
    if (!activeGateways.has(gateway)) return;
    await gateway.reportReadings().catch((error) => handleError(gateway, error));
  }

  async function runCommands(gateway) {
    busyGateways.add(gateway);
    await gateway.runQueuedCommands().catch((error) => handleError(gateway, error));
    busyGateways.delete(gateway);
  }

  async function dispatchCommands() {
    const query = getCollectionRef(orgId, 'commands').where('status', '==', 'sent');
    const siteIds = (await readDocuments(query)).map(({ siteId }) => siteId);
    for (const gateway of activeGateways) {
      const canStart = !busyGateways.has(gateway) && busyGateways.size < MAX_COMMAND_CONCURRENCY;
      if (canStart && siteIds.includes(gateway.siteId)) runCommands(gateway);
    }
  }

  await Promise.all([
    repeatTask(reportNextGateway, { intervalMs: reportIntervalMs / gateways.length, isFinished }),
    repeatTask(dispatchCommands, { intervalMs: COMMAND_QUERY_INTERVAL_MS, isFinished }),
  ]);
}
