import { useState } from 'react';

/**
 * Tracks the confirmation of liveRecord's deletion. The listener reports a deletion before its call
 * returns, so record keeps the last copy for as long as the confirmation is open.
 */
export function useDeletion(liveRecord) {
  const [targetRecord, setTargetRecord] = useState(null);
  return {
    record: liveRecord ?? targetRecord,
    isOpen: targetRecord !== null,
    open: () => setTargetRecord(liveRecord),
    close: () => setTargetRecord(null),
  };
}
