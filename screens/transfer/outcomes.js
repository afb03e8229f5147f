/** How each outcome of an import row looks, in display order. */
export const OUTCOME_SYMBOLS = {
  created: { label: 'New', icon: 'plus', color: 'online' },
  updated: { label: 'Updated', icon: 'pencil-outline', color: 'accentText' },
  unchanged: { label: 'Unchanged', icon: 'equal', color: 'textMuted' },
  refused: { label: 'Refused', icon: 'close', color: 'critical' },
};
