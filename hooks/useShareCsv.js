import { getLocalDate } from '@mastwatch/functions/domain/time';
import { getErrorMessage } from '../helpers/errorMessages';
import { getServerNowMs } from '../stores/clockStore';
import { showToast } from '../stores/toastStore';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useOrganisation } from './useSession';

/**
 * Returns an action that offers a CSV file in the share sheet. createFile receives the action's
 * arguments and resolves to {name, text}, or to null when there is nothing to share.
 */
export function useShareCsv(createFile, { onShared } = {}) {
  const { files } = useServices();
  const { timeZone } = useOrganisation();

  async function shareFile(...args) {
    const file = await createFile(...args);
    if (!file) return;
    const fileName = `mastwatch-${file.name}-${getLocalDate(getServerNowMs(), timeZone)}.csv`;
    await files.shareCsv({ fileName, text: file.text });
    onShared?.();
  }

  return useAction(shareFile, { onError: (error) => showToast(getErrorMessage(error)) });
}
