/** Loads firestore.rules into a project of its own, so that these tests can clear their data. */
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

export const ORG_PATH = 'orgs/towers';

/**
 * Each user's id is its key. "removed" and "demoted" still hold an Administrator's claims, and
 * "unaffiliated" has no organisation.
 */
const USERS = {
  admin: { claims: { orgId: 'towers', role: 'admin' }, role: 'admin' },
  operator: { claims: { orgId: 'towers', role: 'operator' }, role: 'operator' },
  northOperator: {
    claims: { orgId: 'towers', role: 'operator' },
    role: 'operator',
    groupIds: ['north'],
  },
  viewer: { claims: { orgId: 'towers', role: 'viewer' }, role: 'viewer' },
  demoted: { claims: { orgId: 'towers', role: 'admin' }, role: 'viewer' },
  removed: { claims: { orgId: 'towers', role: 'admin' } },
  otherAdmin: { claims: { orgId: 'other', role: 'admin' }, role: 'admin' },
  unaffiliated: { claims: {} },
};

export const MEMBERS = ['admin', 'operator', 'northOperator', 'viewer', 'demoted'];
export const ACTORS = [...Object.keys(USERS), 'signedOut'];

function buildBaseDocuments() {
  const documents = {
    [ORG_PATH]: { name: 'Rift Valley Towers' },
    [`${ORG_PATH}/sites/northSite`]: { groupId: 'north' },
    [`${ORG_PATH}/sites/southSite`]: { groupId: 'south' },
    [`${ORG_PATH}/sites/ungroupedSite`]: { groupId: null },
  };
  for (const [userId, { claims, role, groupIds = [] }] of Object.entries(USERS)) {
    if (!role) continue;
    const { orgId } = claims;
    const user = { id: userId, orgId, displayName: userId, role, groupIds, pinnedSiteIds: [] };
    documents[`memberships/${userId}`] = { orgId };
    documents[`orgs/${orgId}/users/${userId}`] = user;
  }
  return documents;
}

/** Returns {getFirestore(actor), seedDocuments({path: data}), cleanup()}. */
export async function createRulesEnvironment() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: 'demo-mastwatch-rules',
    firestore: { rules: readFileSync(require.resolve('../../../firestore.rules'), 'utf8') },
  });
  const firestoreByActor = { signedOut: environment.unauthenticatedContext().firestore() };
  for (const [userId, { claims }] of Object.entries(USERS)) {
    firestoreByActor[userId] = environment.authenticatedContext(userId, claims).firestore();
  }

  function seedDocuments(documents) {
    return environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [path, data] of Object.entries(documents)) batch.set(doc(firestore, path), data);
      return batch.commit();
    });
  }

  await environment.clearFirestore();
  await seedDocuments(buildBaseDocuments());
  return {
    getFirestore: (actor) => firestoreByActor[actor],
    seedDocuments,
    cleanup: () => environment.cleanup(),
  };
}
