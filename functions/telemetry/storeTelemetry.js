import { createHash } from 'node:crypto';
import { database, getGatewayRef } from '../common/database.js';
import { readDocument } from '../common/documents.js';
import {
  createUnknownGatewayError,
  GatewayError,
  verifyCredential,
} from '../common/gatewayEndpoints.js';
import { applyRequest } from '../domain/telemetry/applyRequest.js';
import { countRequest, MAX_REQUESTS_PER_MINUTE } from '../domain/telemetry/rateLimit.js';
import { getComparisonKey } from '../domain/text.js';
import { writeEnergy } from '../energy/writeEnergy.js';
import { parseMessages } from './parseMessages.js';
import { getSiteContext, readSiteState, writeSiteState } from './siteState.js';
import { readChangedTrends, writeTrend } from './trendDocuments.js';
import { readUnmatchedCounter, writeUnmatchedCounter } from './unmatchedMessages.js';

/** A site never changes organisation. Knowing it lets a request load in one round trip. */
const orgIdsBySiteId = new Map();

async function readOrgId(credential) {
  if (!orgIdsBySiteId.has(credential.siteId)) {
    const gateway = await readDocument(getGatewayRef(credential.siteId));
    verifyCredential(gateway, credential);
    orgIdsBySiteId.set(credential.siteId, gateway.orgId);
  }
  return orgIdsBySiteId.get(credential.siteId);
}

/** Returns record with nowMs in its requestTimesMs, or throws 429. */
function enforceRateLimit(record, nowMs) {
  const { requestTimesMs, retryAfterSeconds } = countRequest(record.requestTimesMs, nowMs);
  if (requestTimesMs) return { ...record, requestTimesMs };
  throw new GatewayError(
    429,
    'rate_limited',
    `a gateway may send at most ${MAX_REQUESTS_PER_MINUTE} requests a minute; batch its messages`,
    { 'Retry-After': String(retryAfterSeconds) },
  );
}

async function countForeignMessages(transaction, gateway, { foreignMessages, nowMs }) {
  const counter = enforceRateLimit(await readUnmatchedCounter(transaction, gateway), nowMs);
  const messages = foreignMessages.map(({ gatewayId }) => ({ gatewayId, assetSerials: [null] }));
  writeUnmatchedCounter(transaction, gateway, { counter, messages, nowMs });
}

async function storeMessages(transaction, siteState, { messages, nowMs }) {
  const { orgId, siteId, gateway, organisation } = siteState;
  const hash = createHash('sha256').update(JSON.stringify(messages)).digest('base64');
  const { state, response, trendSamples, energyAmounts, fuelEvents, unmatchedMessages } =
    applyRequest(
      enforceRateLimit(siteState.state, nowMs),
      { messages, hash },
      getSiteContext(siteState, nowMs),
    );

  const trends = await readChangedTrends(transaction, gateway, trendSamples);
  if (unmatchedMessages.length > 0) {
    const counter = await readUnmatchedCounter(transaction, gateway);
    writeUnmatchedCounter(transaction, gateway, { counter, messages: unmatchedMessages, nowMs });
  }
  for (const trend of trends) writeTrend(transaction, trend);
  const { timeZone } = organisation;
  writeEnergy(transaction, { orgId, siteId, timeZone, energyAmounts, fuelEvents });
  writeSiteState(transaction, siteState, { state, nowMs });
  return response;
}

/**
 * Stores body, received at nowMs from the holder of credential, in one transaction.
 * Returns {acceptedCount, rejectedPoints} or throws a GatewayError.
 */
export async function storeTelemetry({ credential, body, nowMs }) {
  const orgId = await readOrgId(credential);
  const messages = parseMessages(body);

  // The 404 is thrown after the commit, because throwing inside would discard its count.
  const { response, error } = await database.runTransaction(async (transaction) => {
    const siteState = await readSiteState(transaction, { orgId, siteId: credential.siteId });
    const { gateway } = siteState;
    verifyCredential(gateway, credential);

    const foreignMessages = messages.filter(
      ({ gatewayId }) =>
        gateway.isSiteDeleted ||
        getComparisonKey(gatewayId) !== getComparisonKey(gateway.gatewayId),
    );
    if (foreignMessages.length > 0) {
      await countForeignMessages(transaction, gateway, { foreignMessages, nowMs });
      return { error: createUnknownGatewayError(foreignMessages[0].gatewayId) };
    }
    return { response: await storeMessages(transaction, siteState, { messages, nowMs }) };
  });
  if (error) throw error;
  return response;
}
