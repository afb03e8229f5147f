import { MAX_PINNED_SITE_COUNT } from '@mastwatch/functions/domain/schemas/user';
import { xor } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';
import { updateMember } from '../../api/members';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useFleetStore } from '../../stores/fleetStore';
import { showToast } from '../../stores/toastStore';
import { useAction } from '../useAction';
import { useMember } from '../useSession';

/** Returns the member's pinned sites that still exist, in the order of pinning. */
export function usePinnedSites() {
  const { pinnedSiteIds } = useMember();
  return useFleetStore(
    useShallow(({ sitesById }) => pinnedSiteIds.flatMap((siteId) => sitesById.get(siteId) ?? [])),
  );
}

/** Returns {isPinned, togglePin}. A toggle also drops the ids of deleted sites. */
export function useSitePin(siteId) {
  const member = useMember();
  const pinnedSiteIds = usePinnedSites().map((site) => site.id);
  const isPinned = pinnedSiteIds.includes(siteId);
  const savePin = () => updateMember(member, { pinnedSiteIds: xor(pinnedSiteIds, [siteId]) });
  const action = useAction(savePin, {
    successMessage: isPinned ? 'Unpinned from Home' : 'Pinned to Home',
    onError: (error) => showToast(getErrorMessage(error)),
  });

  function togglePin() {
    if (isPinned || pinnedSiteIds.length < MAX_PINNED_SITE_COUNT) action.run();
    else showToast(`You can pin at most ${MAX_PINNED_SITE_COUNT} sites. Unpin one first.`);
  }

  return { isPinned, togglePin };
}
