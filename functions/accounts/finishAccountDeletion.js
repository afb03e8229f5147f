import { deleteMatchingDocuments, writeMatchingDocuments } from '../common/bulkWrites.js';
import { database, getGatewaysRef, getOrganisationRef } from '../common/database.js';
import { markGatewayChanged } from '../common/gatewayChanges.js';
import { deleteAuthUser } from './authUsers.js';
import { accountDeletionsRef, errorReportsRef } from './references.js';

function deleteGateway(batch, gatewayRef) {
  batch.delete(gatewayRef);
  markGatewayChanged(batch, gatewayRef.id);
}

/** Carries out an accountDeletions document and then deletes it. Every step can be repeated. */
export async function finishAccountDeletion({ id: userId, orgId }) {
  if (orgId) {
    // Gateways go first, so that no telemetry arrives while the rest is deleted.
    await writeMatchingDocuments(getGatewaysRef().where('orgId', '==', orgId), deleteGateway);
    await database.recursiveDelete(getOrganisationRef(orgId));
  }
  await deleteMatchingDocuments(errorReportsRef.where('userId', '==', userId));
  await deleteAuthUser(userId);
  await accountDeletionsRef.doc(userId).delete();
}
