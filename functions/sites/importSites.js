import { readActiveCommands } from '../commands/activeCommands.js';
import { getGatewayRef } from '../common/database.js';
import { readDocumentsById, readExistingDocuments } from '../common/documents.js';
import { refuseRow, summarizePlans } from '../domain/imports/plans.js';
import { listNewGroupNames, planSiteImport } from '../domain/imports/planSiteImport.js';
import { getComparisonKey } from '../domain/text.js';
import { readGroupNames, writeGroup } from './groupRecords.js';
import { defineImportCallable, listRowTexts, writeImportAuditEntries } from './imports.js';
import { getSiteAuditValues, writeSite } from './siteRecords.js';
import { GATEWAY_ID_KEY, GROUP_NAME_KEY, readOwnerIds, SITE_CODE_KEY } from './uniqueKeys.js';

/** Reads only the records that rows name, so that a call's cost does not depend on the fleet. */
async function readNamedRecords(transaction, { orgId, rows }) {
  const readOwners = (key, fields) =>
    readOwnerIds(transaction, key, { orgId, values: listRowTexts(rows, fields) });
  const siteIds = [
    ...(await readOwners(SITE_CODE_KEY, ['code'])),
    ...(await readOwners(GATEWAY_ID_KEY, ['gatewayId', 'code'])),
  ];
  const groupIds = await readOwners(GROUP_NAME_KEY, ['groupName']);
  const readRecords = (collectionName, ids) =>
    readDocumentsById(transaction, { orgId, collectionName, ids });
  return {
    sites: await readRecords('sites', siteIds),
    groups: await readRecords('groups', groupIds),
  };
}

/** Refuses each of plans that changes the gatewayId of a site with an active command. */
async function refuseBusyGateways(transaction, { plans, nowMs }) {
  const gatewayRefs = plans
    .filter(({ existing, values }) => existing && existing.gatewayId !== values.gatewayId)
    .map(({ existing }) => getGatewayRef(existing.id));
  const gateways = await readExistingDocuments(transaction, gatewayRefs);
  const commands = await Promise.all(
    gateways.map((gateway) => readActiveCommands(transaction, gateway, nowMs)),
  );
  const busySiteIds = new Set(commands.flat().map(({ siteId }) => siteId));
  const refusal = refuseRow('command_active', {
    field: 'gatewayId',
    message: 'gatewayId cannot change while the site has an active command',
    userMessage: 'The gateway ID cannot change while a command is in progress at this site.',
  });
  return plans.map((plan) => (busySiteIds.has(plan.existing?.id) ? refusal : plan));
}

async function planImport(transaction, { orgId, rows, nowMs }) {
  const records = await readNamedRecords(transaction, { orgId, rows });
  const plans = await refuseBusyGateways(transaction, {
    plans: planSiteImport(rows, records),
    nowMs,
  });
  const result = { ...summarizePlans(plans), createdGroupNames: listNewGroupNames(plans) };
  return { plans, result };
}

/** Creates the groups that plans need, and returns a Map from each name's comparison key to its id. */
function writeNewGroups(transaction, { member, plans, nowMs }) {
  return new Map(
    listNewGroupNames(plans).map((name) => [
      getComparisonKey(name),
      writeGroup(transaction, { member, existing: null, values: { name }, nowMs }),
    ]),
  );
}

async function writePlans(transaction, { member, plans, nowMs }) {
  const { orgId } = member;
  const sites = plans.flatMap(({ existing, values }) => (existing ? [existing, values] : []));
  const groupNames = await readGroupNames(transaction, { orgId, sites });

  const newGroupIds = writeNewGroups(transaction, { member, plans, nowMs });
  const changes = plans.map(({ existing, values, newGroupName }) => {
    const groupId = newGroupName ? newGroupIds.get(getComparisonKey(newGroupName)) : values.groupId;
    return {
      siteId: writeSite(transaction, { orgId, existing, values: { ...values, groupId }, nowMs }),
      oldValues: existing && getSiteAuditValues(existing, groupNames.get(existing.groupId)),
      newValues: getSiteAuditValues(values, newGroupName ?? groupNames.get(groupId)),
    };
  });
  const entry = { member, action: 'importSites', nowMs };
  writeImportAuditEntries(transaction, { ...entry, changes, pluralNoun: 'sites' });
}

export const importSites = defineImportCallable({ planImport, writePlans });
