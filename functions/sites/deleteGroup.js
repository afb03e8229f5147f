import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { deleteGroupSchema } from '../domain/schemas/group.js';
import { deleteWithJob, DELETION_TIMEOUT_SECONDS } from './deletionJobs.js';
import { GROUP_NAME_KEY, writeUniqueKey } from './uniqueKeys.js';

export const deleteGroup = defineMemberCallable(
  { roles: ['admin'], schema: deleteGroupSchema, timeoutSeconds: DELETION_TIMEOUT_SECONDS },
  ({ member, data: { groupId }, nowMs }) => {
    const { orgId } = member;
    const deletion = { orgId, collectionName: 'groups', targetId: groupId, nowMs };
    return deleteWithJob(deletion, (transaction, group) => {
      const release = { orgId, ownerId: groupId, oldValues: group, newValues: null };
      writeUniqueKey(transaction, GROUP_NAME_KEY, release);
      writeAuditEntry(transaction, {
        member,
        action: 'deleteGroup',
        targetName: group.name,
        oldValues: { name: group.name },
        nowMs,
      });
    });
  },
);
