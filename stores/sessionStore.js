import { create } from 'zustand';

export const useSessionStore = create(() => ({
  /** starting, signedOut, loading, noOrganisation or member. */
  status: 'starting',
  user: null,
  // member and organisation outlast the membership, so that a closing screen never reads null.
  member: null,
  organisation: null,
  /** Whether the membership ended while this user was signed in. */
  wasRemoved: false,
  /** The error of a session-wide listener. */
  error: null,
}));

export function getOrgId() {
  return useSessionStore.getState().organisation.id;
}
