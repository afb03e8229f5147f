import { UNGROUPED_NAME } from '@mastwatch/functions/domain/schemas/group';

function createSummary(id, name) {
  return { id, name, siteCount: 0, statusCounts: { online: 0, alarm: 0, offline: 0 } };
}

/**
 * Returns {id, name, siteCount, statusCounts} for each group, then for Ungrouped (id null) if it has
 * sites. A site whose group is being deleted counts as ungrouped.
 */
export function summarizeGroups(groups, sites) {
  const summariesById = new Map(groups.map(({ id, name }) => [id, createSummary(id, name)]));
  const ungroupedSummary = createSummary(null, UNGROUPED_NAME);
  for (const { groupId, status } of sites) {
    const summary = summariesById.get(groupId) ?? ungroupedSummary;
    summary.siteCount += 1;
    summary.statusCounts[status] += 1;
  }
  const summaries = [...summariesById.values()];
  return ungroupedSummary.siteCount > 0 ? [...summaries, ungroupedSummary] : summaries;
}
