import { useState } from 'react';
import { fetchDocuments } from '../../api/queries';
import { planImport } from '../../helpers/csv/planImport';
import { useFleetStore } from '../../stores/fleetStore';
import { useAction } from '../useAction';
import { useOrganisation } from '../useSession';

/** Returns an action that plans draft against the stored records, and its plannedCount of rows. */
export function useImportPreview(draft, onPlanned) {
  const orgId = useOrganisation().id;
  const [plannedCount, setPlannedCount] = useState(0);

  async function planDraft() {
    const { kind, table, columnIndexes, notations, answers } = draft;
    setPlannedCount(0);
    const assets =
      kind === 'assets' ? await fetchDocuments(orgId, { collectionName: 'assets' }) : [];
    const { sites, groups } = useFleetStore.getState();
    const fleet = { sites, groups, assets };
    return planImport({
      kind,
      table,
      columnIndexes,
      notations,
      answers,
      fleet,
      onProgress: setPlannedCount,
    });
  }

  return { ...useAction(planDraft, { onSuccess: onPlanned }), plannedCount };
}
