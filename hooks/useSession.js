import { canOperateSite } from '@mastwatch/functions/domain/permissions';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { signOutUser } from '../api/session';
import { restartListeners, startSession } from '../stores/sessionLifecycle';
import { useSessionStore } from '../stores/sessionStore';

/** Runs the session for as long as the calling component is mounted. */
export function useSessionLifecycle(services) {
  useEffect(() => startSession(services), [services]);
}

/** Returns {status, user, wasRemoved, error, retry, signOut}. */
export function useSession() {
  const session = useSessionStore(
    useShallow(({ status, user, wasRemoved, error }) => ({ status, user, wasRemoved, error })),
  );
  return { ...session, retry: restartListeners, signOut: signOutUser };
}

/** Returns the signed-in member's users document. */
export function useMember() {
  return useSessionStore((state) => state.member);
}

export function useOrganisation() {
  return useSessionStore((state) => state.organisation);
}

export function useIsAdmin() {
  return useSessionStore((state) => state.member.role === 'admin');
}

/** Whether the member may act on site. False for a missing site. */
export function useCanOperate(site) {
  return useSessionStore((state) => Boolean(site) && canOperateSite(state.member, site));
}
