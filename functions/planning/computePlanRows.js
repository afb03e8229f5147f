import { chunk, groupBy } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';
import {
  database,
  getCollectionRef,
  getDocumentRef,
  getOrganisationRef,
} from '../common/database.js';
import { decodeSnapshot, readDocuments, requireDocument } from '../common/documents.js';
import { PLAN_KINDS } from '../domain/planning.js';

const SITES_PER_REQUEST = 50;
const REQUEST_CONCURRENCY = 8;
const ASSET_FIELDS = [
  'siteId',
  'type',
  'name',
  'serial',
  'installDate',
  'ratedValue',
  'ratedUnit',
  'tankLitres',
  'nominalVoltageV',
];

/** Returns {assets, points, fuelUsage} for each site. Only the points of these assets are read. */
async function readSites(orgId, siteEntries) {
  const refs = siteEntries.map(([siteId]) => getDocumentRef(orgId, 'readings', siteId));
  const pointPaths = siteEntries.flatMap(([, assets]) =>
    assets.map((asset) => new FieldPath('points', asset.id)),
  );
  const snapshots = await database.getAll(...refs, { fieldMask: ['fuelUsage', ...pointPaths] });
  return snapshots.map(decodeSnapshot).map((readings, index) => ({
    assets: siteEntries[index][1],
    points: readings?.points ?? {},
    fuelUsage: readings?.fuelUsage ?? {},
  }));
}

/** Computes the rows of a plan from the organisation's assets and latest readings. */
export async function computePlanRows({ orgId, kind, nowMs }) {
  const { assetTypes, listRows } = PLAN_KINDS[kind];
  const assetsQuery = getCollectionRef(orgId, 'assets').where('type', 'in', assetTypes);
  const [{ offlineAfterMin }, assets] = await Promise.all([
    requireDocument(getOrganisationRef(orgId)),
    readDocuments(assetsQuery.select(...ASSET_FIELDS)),
  ]);

  const siteEntries = Object.entries(groupBy(assets, (asset) => asset.siteId));
  const siteBatches = await pMap(
    chunk(siteEntries, SITES_PER_REQUEST),
    (entries) => readSites(orgId, entries),
    { concurrency: REQUEST_CONCURRENCY },
  );
  return siteBatches.flat().flatMap((site) => listRows({ ...site, nowMs, offlineAfterMin }));
}
