import { addDays, getDayStartMs } from '@mastwatch/functions/domain/time';
import { useState } from 'react';
import { countDocuments, fetchDocuments } from '../../api/queries';
import { formatAssetsCsv, formatSitesCsv } from '../../helpers/csv/fleetExports';
import { formatAlarmsCsv, formatCommandsCsv } from '../../helpers/csv/historyExports';
import { formatNumber } from '../../helpers/formatNumbers';
import { getServerNowMs } from '../../stores/clockStore';
import { useFleetStore } from '../../stores/fleetStore';
import { useOrganisation } from '../useSession';
import { useShareCsv } from '../useShareCsv';

/** The phone holds a whole export in memory. */
const MAX_HISTORY_COUNT = 20_000;

const HISTORY_EXPORTS = {
  alarms: { timeField: 'raisedAt', formatRecords: formatAlarmsCsv },
  commands: { timeField: 'createdAt', formatRecords: formatCommandsCsv },
};

function getRefusalMessage(count, collectionName) {
  if (count === 0) return `There are no ${collectionName} on these dates.`;
  if (count <= MAX_HISTORY_COUNT) return null;
  return `These dates have ${formatNumber(count)} ${collectionName}, and a file holds ${formatNumber(MAX_HISTORY_COUNT)}. Choose fewer days.`;
}

export function useSitesExport() {
  return useShareCsv(() => ({ name: 'sites', text: formatSitesCsv(useFleetStore.getState()) }));
}

export function useAssetsExport() {
  const orgId = useOrganisation().id;
  return useShareCsv(async () => {
    const assets = await fetchDocuments(orgId, { collectionName: 'assets' });
    return {
      name: 'assets',
      text: formatAssetsCsv({ assets, sites: useFleetStore.getState().sites }),
    };
  });
}

/** Returns an action that shares the alarms or commands of {startDate, endDate}, both inclusive. */
export function useHistoryExport(collectionName, onShared) {
  const { id: orgId, timeZone } = useOrganisation();
  const [refusalMessage, setRefusalMessage] = useState(null);
  const { timeField, formatRecords } = HISTORY_EXPORTS[collectionName];

  async function createFile({ startDate, endDate }) {
    const filters = [
      [timeField, '>=', getDayStartMs(startDate, timeZone)],
      [timeField, '<', getDayStartMs(addDays(endDate, 1), timeZone)],
    ];
    const querySpec = { collectionName, filters, order: [timeField, 'desc'] };
    const message = getRefusalMessage(await countDocuments(orgId, querySpec), collectionName);
    setRefusalMessage(message);
    if (message) return null;

    const records = await fetchDocuments(orgId, querySpec);
    const { sitesById } = useFleetStore.getState();
    return {
      name: collectionName,
      text: formatRecords(records, { sitesById, timeZone, nowMs: getServerNowMs() }),
    };
  }

  return { ...useShareCsv(createFile, { onShared }), refusalMessage };
}
