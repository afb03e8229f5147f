/** Counts unmatched messages per site, so that gateways never contend for one counter. */
import { uniqBy } from 'es-toolkit';
import { getDocumentRef } from '../common/database.js';
import { decodeSnapshot, encodeDocument } from '../common/documents.js';
import { getComparisonKey } from '../domain/text.js';

const MAX_SOURCE_COUNT = 10;
const INITIAL_COUNTER = {
  messageCount: 0,
  sources: [],
  requestTimesMs: [],
  foreignRequestHash: null,
};

function getCounterRef({ orgId, siteId }) {
  return getDocumentRef(orgId, 'unmatchedMessages', siteId);
}

function getSourceKey({ gatewayId, assetSerial }) {
  return getComparisonKey(JSON.stringify([gatewayId, assetSerial]));
}

export async function readUnmatchedCounter(reader, gateway) {
  const [snapshot] = await reader.getAll(getCounterRef(gateway));
  return { ...INITIAL_COUNTER, ...decodeSnapshot(snapshot) };
}

/**
 * Adds messages, each {gatewayId, assetSerials}, to counter. assetSerials is [null] when gatewayId
 * itself is unknown. The latest distinct sources are kept, newest first.
 */
export function writeUnmatchedCounter(writer, gateway, { counter, messages, nowMs }) {
  const { orgId, siteId, siteName } = gateway;
  const newSources = messages.flatMap(({ gatewayId, assetSerials }) =>
    assetSerials.map((assetSerial) => ({ gatewayId, assetSerial, lastSeenAt: nowMs })),
  );
  const sources = uniqBy([...newSources.reverse(), ...counter.sources], getSourceKey);
  const document = {
    id: siteId,
    orgId,
    siteId,
    siteName,
    messageCount: counter.messageCount + messages.length,
    sources: sources.slice(0, MAX_SOURCE_COUNT),
    requestTimesMs: counter.requestTimesMs,
    foreignRequestHash: counter.foreignRequestHash,
    updatedAt: nowMs,
  };
  writer.set(getCounterRef(gateway), encodeDocument(document));
}
