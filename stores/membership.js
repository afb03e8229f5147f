/** Follows the signed-in user's membership, and runs the organisation's listeners while it lasts. */
import { noop } from 'es-toolkit';
import { getOrganisationPath, watchDocument } from '../api/documents';
import { ensureOrganisationClaim } from '../api/session';
import { setServerState, startConnectTimeout } from './connectionStore';
import { watchFleet } from './fleetListeners';
import { watchVisibleSites } from './liveStatuses';
import { useSessionStore } from './sessionStore';

function setSessionError(error) {
  useSessionStore.setState({ error });
}

/** The status becomes "member" once both documents have arrived. */
function watchMemberDocuments(userId, orgId) {
  const documents = {};
  const watchField = (field, path) =>
    watchDocument(path, {
      onData: (document) => {
        documents[field] = document;
        if (!documents.member || !documents.organisation) return;
        useSessionStore.setState({ ...documents, status: 'member', wasRemoved: false });
      },
      onError: setSessionError,
    });
  return [
    watchField('member', getOrganisationPath(orgId, 'users', userId)),
    watchField('organisation', getOrganisationPath(orgId)),
  ];
}

function watchOrganisation(userId, orgId) {
  let isStopped = false;
  let unsubscribes = [];

  async function openListeners() {
    await ensureOrganisationClaim(orgId);
    if (isStopped) return;
    unsubscribes = [
      ...watchMemberDocuments(userId, orgId),
      watchFleet(orgId, setSessionError),
      watchVisibleSites(orgId),
    ];
  }

  openListeners().catch((error) => {
    if (!isStopped) setSessionError(error);
  });
  return () => {
    isStopped = true;
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}

/**
 * Listens until the returned function is called. clearMemberData(sessionChanges) is called when the
 * data on the phone is not that of the user's current organisation.
 */
export function watchMembership(userId, clearMemberData) {
  let watchedOrgId;
  let stopOrganisation = noop;

  function handleMembership(membership) {
    setServerState('connected');
    const orgId = membership?.orgId ?? null;
    if (orgId === watchedOrgId) return;
    watchedOrgId = orgId;
    stopOrganisation();

    const { status, organisation } = useSessionStore.getState();
    if (!orgId) clearMemberData({ status: 'noOrganisation', wasRemoved: status === 'member' });
    else if (status !== 'member' || organisation.id !== orgId)
      clearMemberData({ status: 'loading' });
    stopOrganisation = orgId ? watchOrganisation(userId, orgId) : noop;
  }

  startConnectTimeout();
  const unsubscribe = watchDocument(`memberships/${userId}`, {
    onData: handleMembership,
    onInterrupted: startConnectTimeout,
    onError: setSessionError,
  });
  return () => {
    unsubscribe();
    stopOrganisation();
  };
}
