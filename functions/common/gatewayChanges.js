/**
 * gatewayChanges/{siteId} marks the latest change of a gateway that alters the answer to its poll.
 * pollCommands listens to these markers, which are far smaller than the gateway documents.
 */
import { DAY_MS } from '../domain/time.js';
import { database } from './database.js';
import { encodeTrackedDocument } from './documents.js';

const MARKER_RETENTION_MS = DAY_MS;

export const gatewayChangesRef = database.collection('gatewayChanges');

/** Call it in each commit that queues a command, changes a key or gatewayId, or deletes a site. */
export function markGatewayChanged(writer, siteId) {
  const marker = encodeTrackedDocument({ expiresAt: Date.now() + MARKER_RETENTION_MS });
  writer.set(gatewayChangesRef.doc(siteId), marker);
}
