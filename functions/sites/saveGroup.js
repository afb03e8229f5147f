import { defineMemberCallable } from '../common/callables.js';
import { database } from '../common/database.js';
import { getSaveOutcome } from '../domain/changes.js';
import { saveGroupSchema } from '../domain/schemas/group.js';
import { writeGroup } from './groupRecords.js';
import { readEditedRecord } from './records.js';
import { GROUP_NAME_KEY, requireUniqueValue } from './uniqueKeys.js';

export const saveGroup = defineMemberCallable(
  { roles: ['admin'], schema: saveGroupSchema },
  ({ member, data: { groupId: id, expectedVersion, ...values }, nowMs }) =>
    database.runTransaction(async (transaction) => {
      const { orgId } = member;
      const edit = { orgId, collectionName: 'groups', id, expectedVersion };
      const existing = await readEditedRecord(transaction, edit);
      if (getSaveOutcome(existing, values) === 'unchanged') return { groupId: id };
      await requireUniqueValue(transaction, GROUP_NAME_KEY, { orgId, ownerId: id, values });

      return { groupId: writeGroup(transaction, { member, existing, values, nowMs }) };
    }),
);
