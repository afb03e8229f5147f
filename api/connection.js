import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';

export function disconnectFirestore() {
  return disableNetwork(getFirestore());
}

/** Opens a new connection at once. Firestore's own retry can wait up to a minute. */
export function reconnectFirestore() {
  // Both calls join Firestore's queue now, so a later disconnect cannot run between them.
  return Promise.all([disconnectFirestore(), enableNetwork(getFirestore())]);
}
