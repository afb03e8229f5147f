import { GrpcStatus } from 'firebase-admin/firestore';
import { batchedReader } from '../common/batchedReader.js';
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
import { hashRequest } from './hashRequest.js';
import { parseMessages } from './parseMessages.js';
import {
  getSiteContext,
  isSiteMonitored,
  readSiteState,
  readUnlockedSiteState,
  writeSiteState,
} from './siteState.js';
import { readChangedTrends, writeTrend } from './trendDocuments.js';
import { readUnmatchedCounter, writeUnmatchedCounter } from './unmatchedMessages.js';

const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND, GrpcStatus.ABORTED];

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

/** Lists the messages whose gatewayId does not belong to gateway. */
function listForeignMessages(gateway, messages) {
  if (gateway.isSiteDeleted) return messages;
  const expectedKey = getComparisonKey(gateway.gatewayId);
  return messages.filter(({ gatewayId }) => getComparisonKey(gatewayId) !== expectedKey);
}

/** A gateway resends a request that got 404, so a repeat counts only towards the rate limit. */
async function countForeignMessages(transaction, gateway, { foreignMessages, nowMs }) {
  const counter = enforceRateLimit(await readUnmatchedCounter(transaction, gateway), nowMs);
  const foreignRequestHash = hashRequest(foreignMessages, {});
  const newMessages = foreignRequestHash === counter.foreignRequestHash ? [] : foreignMessages;
  writeUnmatchedCounter(transaction, gateway, {
    counter: { ...counter, foreignRequestHash },
    messages: newMessages.map(({ gatewayId }) => ({ gatewayId, assetSerials: [null] })),
    nowMs,
  });
}

/** Adds every change that messages make to writer, and returns the response. */
async function writeMessages({ reader, writer }, siteState, { messages, nowMs }) {
  const { orgId, siteId, gateway, organisation } = siteState;
  const hash = hashRequest(messages, gateway.assets);
  const storedState = enforceRateLimit(siteState.state, nowMs);
  const { state, response, trendSamples, energyAmounts, fuelEvents, unmatchedMessages } =
    applyRequest(storedState, { messages, hash }, getSiteContext(siteState, nowMs));

  const trends = await readChangedTrends(reader, gateway, trendSamples);
  if (unmatchedMessages.length > 0) {
    const counter = await readUnmatchedCounter(reader, gateway);
    writeUnmatchedCounter(writer, gateway, { counter, messages: unmatchedMessages, nowMs });
  }
  for (const trend of trends) writeTrend(writer, trend);
  const { timeZone } = organisation;
  writeEnergy(writer, { orgId, siteId, timeZone, energyAmounts, fuelEvents });
  writeSiteState(writer, siteState, { state, nowMs });
  return response;
}

/** Commits on condition that siteState is still current. Returns null when it is not. */
async function storeOptimistically(siteState, request) {
  const batch = database.batch();
  const response = await writeMessages(
    { reader: batchedReader, writer: batch },
    siteState,
    request,
  );
  try {
    await batch.commit();
    return response;
  } catch (error) {
    if (CONFLICT_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** The 404 is thrown after the commit, because throwing inside would discard its count. */
async function storeWithLocks(site, request) {
  const { credential, messages, nowMs } = request;
  const { response, error } = await database.runTransaction(async (transaction) => {
    const siteState = await readSiteState(transaction, site);
    verifyCredential(siteState.gateway, credential);

    const foreignMessages = listForeignMessages(siteState.gateway, messages);
    if (foreignMessages.length > 0) {
      await countForeignMessages(transaction, siteState.gateway, { foreignMessages, nowMs });
      return { error: createUnknownGatewayError(foreignMessages[0].gatewayId) };
    }
    const access = { reader: transaction, writer: transaction };
    return { response: await writeMessages(access, siteState, request) };
  });
  if (error) throw error;
  return response;
}

/**
 * Stores body, received at nowMs from the holder of credential, in one atomic commit.
 * Returns {acceptedCount, rejectedPoints} or throws a GatewayError.
 *
 * A routine request takes no locks: whatever changes a site's state also writes its readings
 * document, so that document's version guards the commit. A site's first request and a foreign
 * gatewayId have no such guard, so they take locks, as does a request that met a conflict.
 */
export async function storeTelemetry({ credential, body, nowMs }) {
  const site = { orgId: await readOrgId(credential), siteId: credential.siteId };
  const siteState = await readUnlockedSiteState(site);
  verifyCredential(siteState.gateway, credential);

  const messages = parseMessages(body);
  const request = { credential, messages, nowMs };
  const isRoutine =
    isSiteMonitored(siteState) && listForeignMessages(siteState.gateway, messages).length === 0;
  const response = isRoutine ? await storeOptimistically(siteState, request) : null;
  return response ?? storeWithLocks(site, request);
}
