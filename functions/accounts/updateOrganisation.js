import { pick, pickBy } from 'es-toolkit';
import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { getOrganisationRef } from '../common/database.js';
import { encodeDocument, requireDocument } from '../common/documents.js';
import { DEFAULT_THRESHOLDS, updateOrganisationSchema } from '../domain/schemas/organisation.js';
import { runAdminTransaction } from './members.js';

/** thresholdsChangedAt makes the scheduled sweep apply new thresholds to the stored readings. */
export const updateOrganisation = defineMemberCallable(
  { roles: ['admin'], schema: updateOrganisationSchema },
  ({ member, data, nowMs }) =>
    runAdminTransaction(member, async (transaction) => {
      const organisationRef = getOrganisationRef(member.orgId);
      const organisation = await requireDocument(organisationRef, transaction);
      const changes = pickBy(data, (value, field) => value !== organisation[field]);
      const changedFields = Object.keys(changes);
      if (changedFields.length === 0) return;

      const hasThresholdChange = changedFields.some((field) => field in DEFAULT_THRESHOLDS);
      const fields = hasThresholdChange ? { ...changes, thresholdsChangedAt: nowMs } : changes;
      transaction.update(organisationRef, encodeDocument(fields));
      writeAuditEntry(transaction, {
        member,
        action: 'updateOrganisation',
        targetName: changes.name ?? organisation.name,
        oldValues: pick(organisation, changedFields),
        newValues: changes,
        nowMs,
      });
    }),
);
