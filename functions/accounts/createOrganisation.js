import { writeAuditEntry } from '../common/audit.js';
import { defineUserCallable } from '../common/callables.js';
import { database } from '../common/database.js';
import { encodeDocument } from '../common/documents.js';
import { createOrganisationSchema, DEFAULT_THRESHOLDS } from '../domain/schemas/organisation.js';
import { requireAccountEmail, updateClaims } from './authUsers.js';
import { createMember, requireNoMembership } from './members.js';

const SCHEMA_VERSION = 1;

export const createOrganisation = defineUserCallable(
  { schema: createOrganisationSchema },
  async ({ auth: { uid: userId }, data: { name, timeZone, displayName }, nowMs }) => {
    const email = await requireAccountEmail(userId);
    const organisationRef = database.collection('orgs').doc();
    const orgId = organisationRef.id;
    const organisation = {
      id: orgId,
      name,
      timeZone,
      ...DEFAULT_THRESHOLDS,
      thresholdsChangedAt: null,
      schemaVersion: SCHEMA_VERSION,
      createdAt: nowMs,
    };

    await database.runTransaction(async (transaction) => {
      await requireNoMembership(transaction, userId);

      transaction.create(organisationRef, encodeDocument(organisation));
      const member = createMember(transaction, {
        userId,
        orgId,
        email,
        displayName,
        role: 'admin',
        groupIds: [],
        nowMs,
      });
      writeAuditEntry(transaction, {
        member,
        action: 'createOrganisation',
        targetName: name,
        newValues: { name, timeZone },
        nowMs,
      });
    });

    await updateClaims(userId);
    return { orgId };
  },
);
