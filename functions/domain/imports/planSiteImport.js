import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { getSaveOutcome } from '../changes.js';
import { createGroupNameSchema, isUngroupedName } from '../schemas/group.js';
import { siteCodeSchema, siteSchema } from '../schemas/site.js';
import { quoteValue, validateInput } from '../schemas/validate.js';
import { getComparisonKey } from '../text.js';
import { getProvidedFields, indexByText, refuseRepeatedRow, refuseRow } from './plans.js';

const rowKeySchema = z.object({ code: siteCodeSchema });
const rowSchema = siteSchema.safeExtend({ groupName: createGroupNameSchema({ isOptional: true }) });

/** Returns {groupId, newGroupName}. newGroupName is set when the group must be created first. */
function resolveGroup(groupName, groupsByName) {
  if (groupName === '' || isUngroupedName(groupName)) return { groupId: null, newGroupName: null };
  const group = groupsByName.get(getComparisonKey(groupName));
  return { groupId: group?.id ?? null, newGroupName: group ? null : groupName };
}

function planRow(row, code, { sitesByCode, sitesByGatewayId, groupsByName }) {
  const existing = sitesByCode.get(getComparisonKey(code)) ?? null;
  const fields = getProvidedFields(row, ['name', 'gatewayId']);
  const { data, error } = validateInput(rowSchema, {
    ...(existing ?? { name: code, gatewayId: code }),
    ...fields,
    code: existing?.code ?? code,
    groupId: existing?.groupId,
  });
  if (error) return refuseRow('invalid_value', error);

  const gatewayIdOwner = sitesByGatewayId.get(getComparisonKey(data.gatewayId));
  if (gatewayIdOwner && gatewayIdOwner.code !== data.code) {
    return refuseRow('gateway_id_in_use', {
      field: 'gatewayId',
      message: `gatewayId ${quoteValue(data.gatewayId)} is already in use`,
      userMessage: `Gateway ID ${data.gatewayId} already belongs to site ${gatewayIdOwner.code}.`,
    });
  }

  const { groupName, ...site } = data;
  const { groupId, newGroupName } =
    'groupName' in fields
      ? resolveGroup(groupName, groupsByName)
      : { groupId: site.groupId, newGroupName: null };
  const values = { ...site, groupId };
  const outcome = existing && newGroupName ? 'updated' : getSaveOutcome(existing, values);
  return { outcome, existing, values, newGroupName };
}

/**
 * Returns a function that plans one row, to be called for each row in order. sites and groups must
 * hold at least the stored records whose code, gatewayId or name a row uses.
 */
export function createSiteRowPlanner({ sites, groups }) {
  const indexes = {
    sitesByCode: indexByText(sites, 'code'),
    sitesByGatewayId: indexByText(sites, 'gatewayId'),
    groupsByName: indexByText(groups, 'name'),
  };
  const firstRowIndexes = new Map();

  return (row, rowIndex) => {
    const { data: rowKey, error } = validateInput(rowKeySchema, row);
    if (error) return refuseRow('invalid_value', error);

    const codeKey = getComparisonKey(rowKey.code);
    if (firstRowIndexes.has(codeKey)) {
      return refuseRepeatedRow({
        field: 'code',
        value: rowKey.code,
        firstRowIndex: firstRowIndexes.get(codeKey),
        userMessage: `Code ${rowKey.code} is already on an earlier row.`,
      });
    }
    firstRowIndexes.set(codeKey, rowIndex);

    const plan = planRow(row, rowKey.code, indexes);
    if (plan.values) {
      indexes.sitesByGatewayId.set(getComparisonKey(plan.values.gatewayId), plan.values);
    }
    return plan;
  };
}

export function planSiteImport(rows, records) {
  return rows.map(createSiteRowPlanner(records));
}

/** Lists the groups that plans need and that do not exist, each in its first spelling. */
export function listNewGroupNames(plans) {
  return uniqBy(
    plans.flatMap(({ newGroupName }) => newGroupName ?? []),
    getComparisonKey,
  );
}
