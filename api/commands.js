import { getOrganisationPath } from './documents';
import { fetchDocument } from './queries';

/** The time that a request accepted just before a deadline may take to be stored. */
export const COMMIT_MARGIN_MS = 1000;

/** Reads a command from the server, whatever the state of its listener; null when there is none. */
export function fetchCommand(orgId, commandId) {
  return fetchDocument(getOrganisationPath(orgId, 'commands', commandId));
}
