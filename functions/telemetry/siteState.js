/**
 * Loads and stores a site's monitoring state. A siteState is {orgId, siteId, gateway, organisation,
 * state, lastUpdateTime}. Writing one keeps the readings, alarm and site documents consistent.
 */
import { isEqual, omit } from 'es-toolkit';
import { writeAlarmChanges } from '../alarms/alarmDocuments.js';
import { batchedReader } from '../common/batchedReader.js';
import { getDocumentRef, getGatewayRef, getOrganisationRef } from '../common/database.js';
import { decodeSnapshot, encodeTrackedDocument } from '../common/documents.js';
import { clearAlarms } from '../domain/alarms/alarmState.js';
import { removeAsset } from '../domain/telemetry/monitoringState.js';
import { getSiteSummary } from '../domain/telemetry/siteSummary.js';
import { decodeReadings, encodeReadings } from './readingsDocument.js';

function listSiteRefs({ orgId, siteId }) {
  return [getGatewayRef(siteId), getDocumentRef(orgId, 'readings', siteId)];
}

function createSiteState({ orgId, siteId }, [gatewaySnapshot, readingsSnapshot, orgSnapshot]) {
  return {
    orgId,
    siteId,
    gateway: decodeSnapshot(gatewaySnapshot),
    organisation: decodeSnapshot(orgSnapshot),
    state: decodeReadings(decodeSnapshot(readingsSnapshot)),
    lastUpdateTime: readingsSnapshot.updateTime,
  };
}

/** The organisation is read outside transaction, so that its sites never contend for it. */
export async function readSiteState(transaction, site) {
  const [siteSnapshots, orgSnapshot] = await Promise.all([
    transaction.getAll(...listSiteRefs(site)),
    getOrganisationRef(site.orgId).get(),
  ]);
  return createSiteState(site, [...siteSnapshots, orgSnapshot]);
}

/** Reads a siteState with one request and no locks. */
export async function readUnlockedSiteState(site) {
  const snapshots = await batchedReader.getAll(
    ...listSiteRefs(site),
    getOrganisationRef(site.orgId),
  );
  return createSiteState(site, snapshots);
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

/**
 * Stores state, the successor of siteState.state. The site is written only if its summary changes.
 * The commit of writer fails if the readings document has changed since siteState was read.
 */
export function writeSiteState(writer, siteState, { state, nowMs }) {
  const { orgId, siteId, gateway, lastUpdateTime } = siteState;
  const summary = getSiteSummary(state, getSiteContext(siteState, nowMs));
  const readingsRef = getDocumentRef(orgId, 'readings', siteId);
  const readings = encodeReadings({ ...state, summary }, siteState);
  if (lastUpdateTime) writer.update(readingsRef, readings, { lastUpdateTime });
  else writer.create(readingsRef, readings);
  writeAlarmChanges(writer, gateway, siteState.state.alarms, state.alarms);
  if (!isEqual(summary, siteState.state.summary)) {
    writer.update(getDocumentRef(orgId, 'sites', siteId), encodeTrackedDocument(summary));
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
