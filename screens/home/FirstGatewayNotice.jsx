import { Notice } from '../../components/display/Notice';
import { hasNeverConnected } from '../../helpers/sites/lastSeen';
import { useOpenSiteList } from '../../hooks/sites/useOpenSiteList';
import { useSites } from '../../hooks/useFleet';
import { useIsAdmin } from '../../hooks/useSession';

/** Gives an Administrator the next set-up step until one gateway has reported. */
export function FirstGatewayNotice() {
  const openSiteList = useOpenSiteList();
  const isAdmin = useIsAdmin();
  const sites = useSites();
  if (!isAdmin || !sites.every(hasNeverConnected)) return null;
  return (
    <Notice
      icon="router-wireless"
      color="accentText"
      title="Connect your first gateway"
      message="A site counts as offline until its gateway reports."
      actionLabel="Open the site list"
      onAction={() => openSiteList({})}
    />
  );
}
