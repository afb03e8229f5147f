import { doc, getFirestore, updateDoc } from 'firebase/firestore';
import { getOrganisationPath } from './documents';
import { applyTimeout } from './timeout';

export function savePinnedSiteIds(member, pinnedSiteIds) {
  const userRef = doc(getFirestore(), getOrganisationPath(member.orgId, 'users', member.id));
  return applyTimeout(updateDoc(userRef, { pinnedSiteIds }));
}
