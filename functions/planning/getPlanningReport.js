import { defineMemberCallable } from '../common/callables.js';
import { ROLES } from '../domain/permissions.js';
import { getPlanningReportSchema } from '../domain/schemas/planning.js';
import { computePlanRows } from './computePlanRows.js';
import { cachePlan, readCachedPlan } from './planCache.js';

/** Returns {rows, computedAt}: one row for each generator, or each battery, of the organisation. */
export const getPlanningReport = defineMemberCallable(
  { roles: ROLES, schema: getPlanningReportSchema, memory: '512MiB' },
  async ({ member, data: { kind }, nowMs }) => {
    const request = { orgId: member.orgId, kind, nowMs };
    const cachedPlan = await readCachedPlan(request);
    if (cachedPlan) return cachedPlan;

    const plan = { rows: await computePlanRows(request), computedAt: nowMs };
    await cachePlan(request, plan);
    return plan;
  },
);
