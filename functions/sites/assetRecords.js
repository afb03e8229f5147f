import { pick } from 'es-toolkit';
import { getGatewayRef } from '../common/database.js';
import { ASSET_FIELDS } from '../domain/schemas/asset.js';
import { writeRecord } from './records.js';

/** The fields that ingestTelemetry needs, which it reads from the site's gateway document. */
const GATEWAY_ASSET_FIELDS = [
  'type',
  'name',
  'serial',
  'ratedValue',
  'ratedUnit',
  'tankLitres',
  'nominalVoltageV',
  'pointMap',
];

/** Creates an asset, or updates existing, with its copy in the gateway document. Returns its id. */
export function writeAsset(transaction, { orgId, existing, values, nowMs }) {
  const assetId = writeRecord(transaction, {
    orgId,
    collectionName: 'assets',
    existing,
    values,
    nowMs,
  });
  transaction.update(getGatewayRef(values.siteId), {
    [`assets.${assetId}`]: { id: assetId, ...pick(values, GATEWAY_ASSET_FIELDS) },
  });
  return assetId;
}

export function getAssetAuditValues(asset) {
  return pick(asset, ASSET_FIELDS);
}
