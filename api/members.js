import { doc, getFirestore, updateDoc } from 'firebase/firestore';
import { getOrganisationPath } from './documents';
import { applyTimeout } from './timeout';

/** The security rules let a member write only their own displayName and pinnedSiteIds. */
export function updateMember(member, fields) {
  const userRef = doc(getFirestore(), getOrganisationPath(member.orgId, 'users', member.id));
  return applyTimeout(updateDoc(userRef, fields));
}
