import { fetchDocuments } from './queries';

/** The time that a request accepted just before a deadline may take to be stored. */
export const COMMIT_MARGIN_MS = 1000;

/** Reads a command from the server, whatever the state of its listener; null when there is none. */
export async function fetchCommand(orgId, commandId) {
  const querySpec = { collectionName: 'commands', filters: [['id', '==', commandId]], maxCount: 1 };
  const [command = null] = await fetchDocuments(orgId, querySpec);
  return command;
}
