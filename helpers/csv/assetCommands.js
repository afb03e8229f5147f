/** A file of assets without a commands column leaves them to the user's answer, allowsAllCommands. */
import { listActionNames } from '@mastwatch/functions/domain/commands/actions';

export function needsCommandsAnswer({ kind, columnIndexes }) {
  return kind === 'assets' && !('commands' in columnIndexes);
}

/** Makes a new asset's entry allow every command of its type. A known asset keeps its own. */
export function applyCommandsAnswer(entry, draft) {
  const allowsAllCommands = needsCommandsAnswer(draft) && draft.answers.allowsAllCommands;
  if (!allowsAllCommands || entry.outcome !== 'created') return entry;
  return { ...entry, input: { ...entry.input, commands: listActionNames(entry.values.type) } };
}
