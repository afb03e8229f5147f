import { defineMemberCallable } from '../common/callables.js';
import {
  getCollectionRef,
  getDocumentRef,
  getGatewayRef,
  getGatewaysRef,
  getOrganisationRef,
} from '../common/database.js';
import { readDocument, readDocuments, requireDocument } from '../common/documents.js';
import { createNotFoundError } from '../common/errors.js';
import { buildReport, planReport, rankSites } from '../domain/energy/report.js';
import { ROLES } from '../domain/permissions.js';
import { energyReportSchema } from '../domain/schemas/energyReport.js';
import { readSiteTotals, readSummedSeries } from './readRollUps.js';
import { decodeCheckpoint, getCheckpointRef } from './rollUpDocuments.js';

/** Returns the ids of the sites now in scope, or null for all sites, deleted ones included. */
async function readSiteIds(orgId, scope) {
  if (scope.type === 'all') return null;

  if (scope.type === 'site') {
    const gateway = await readDocument(getGatewayRef(scope.id));
    if (gateway?.orgId !== orgId) throw createNotFoundError('sites', scope.id);
    return [scope.id];
  }

  if (scope.id !== null) await requireDocument(getDocumentRef(orgId, 'groups', scope.id));
  const query = getCollectionRef(orgId, 'sites').where('groupId', '==', scope.id).select();
  return (await readDocuments(query)).map((site) => site.id);
}

/** The app knows the names of existing sites; a deleted site's is kept in its gateway document. */
async function readNamedSiteTotals(selection, plannedRange) {
  const deletedGatewaysQuery = getGatewaysRef()
    .where('orgId', '==', selection.orgId)
    .where('isSiteDeleted', '==', true)
    .select('siteName');
  const [siteTotals, deletedGateways] = await Promise.all([
    readSiteTotals(selection, plannedRange),
    readDocuments(deletedGatewaysQuery),
  ]);
  const names = new Map(deletedGateways.map((gateway) => [gateway.id, gateway.siteName]));
  return siteTotals.map((site) => ({ ...site, deletedSiteName: names.get(site.siteId) ?? null }));
}

export const getEnergyReport = defineMemberCallable(
  { roles: ROLES, schema: energyReportSchema, memory: '1GiB' },
  async ({ member: { orgId }, data }) => {
    const { scope, startDate, endDate, includeSiteTotals, includeRankings } = data;
    const [organisation, checkpoint, siteIds] = await Promise.all([
      requireDocument(getOrganisationRef(orgId)),
      getCheckpointRef().get().then(decodeCheckpoint),
      readSiteIds(orgId, scope),
    ]);
    const { rolledUpAt } = checkpoint.delayedOrgs[orgId] ?? checkpoint;
    const computedAt = Math.max(rolledUpAt, organisation.createdAt);
    const plan = planReport({ startDate, endDate, timeZone: organisation.timeZone, computedAt });

    const selection = { orgId, siteIds };
    const [seriesByPeriod, siteTotals] = await Promise.all([
      readSummedSeries(selection, plan.periods),
      includeSiteTotals || includeRankings ? readNamedSiteTotals(selection, plan.current) : null,
    ]);
    return {
      ...buildReport(plan, seriesByPeriod),
      ...(includeSiteTotals && { siteTotals }),
      ...(includeRankings && { rankings: rankSites(siteTotals) }),
    };
  },
);
