/**
 * Loads and stores a site's monitoring state. A siteState is {orgId, siteId, gateway, organisation,
 * state}. Writing one keeps the readings, alarm and site documents consistent with each other.
 */
import { isEqual, omit } from 'es-toolkit';
import { writeAlarmChanges } from '../alarms/alarmDocuments.js';
import { getDocumentRef, getGatewayRef, getOrganisationRef } from '../common/database.js';
import { decodeSnapshot, encodeDocument, readDocument } from '../common/documents.js';
import { clearAlarms } from '../domain/alarms/alarmState.js';
import { removeAsset } from '../domain/telemetry/monitoringState.js';
import { getSiteSummary } from '../domain/telemetry/siteSummary.js';
import { decodeReadings, encodeReadings } from './readingsDocument.js';

/** The organisation is read outside transaction, so that its sites never contend for it. */
export async function readSiteState(transaction, { orgId, siteId }) {
  const [snapshots, organisation] = await Promise.all([
    transaction.getAll(getGatewayRef(siteId), getDocumentRef(orgId, 'readings', siteId)),
    readDocument(getOrganisationRef(orgId)),
  ]);
  const [gateway, readings] = snapshots.map(decodeSnapshot);
  return { orgId, siteId, gateway, organisation, state: decodeReadings(readings) };
}

/** Whether the site has reported, and neither it nor its organisation has been deleted since. */
export function isSiteMonitored({ gateway, organisation, state }) {
  return gateway !== null && organisation !== null && state.lastSeenAt !== null;
}

/** Returns the context that the domain's state changes take. */
export function getSiteContext({ gateway, organisation }, nowMs) {
  return {
    gatewayId: gateway.gatewayId,
    assets: Object.values(gateway.assets),
    organisation,
    nowMs,
  };
}

/** Stores state, the successor of siteState.state. The site is written only if its summary changes. */
export function writeSiteState(writer, siteState, { state, nowMs }) {
  const { orgId, siteId, gateway } = siteState;
  const summary = getSiteSummary(state, getSiteContext(siteState, nowMs));
  const readings = encodeReadings({ ...state, summary }, siteState);
  writer.set(getDocumentRef(orgId, 'readings', siteId), readings);
  writeAlarmChanges(writer, gateway, siteState.state.alarms, state.alarms);
  if (!isEqual(summary, siteState.state.summary)) {
    writer.update(getDocumentRef(orgId, 'sites', siteId), encodeDocument(summary));
  }
}

/** Drops the readings of an asset that is deleted or changes type, and clears its alarms. */
export function writeAssetRemoval(transaction, siteState, { assetId, nowMs }) {
  if (!isSiteMonitored(siteState)) return;
  const gateway = { ...siteState.gateway, assets: omit(siteState.gateway.assets, [assetId]) };
  const remainingSiteState = { ...siteState, gateway };
  const state = removeAsset(siteState.state, assetId, getSiteContext(remainingSiteState, nowMs));
  writeSiteState(transaction, remainingSiteState, { state, nowMs });
}

/** Clears the open alarms of a site that is being deleted, and deletes its readings. */
export function writeSiteRemoval(transaction, { orgId, siteId, gateway, state }, { nowMs }) {
  const alarms = clearAlarms(state.alarms, () => true, nowMs);
  writeAlarmChanges(transaction, gateway, state.alarms, alarms);
  transaction.delete(getDocumentRef(orgId, 'readings', siteId));
}
