import { canLiftMaintenanceLock } from '@mastwatch/functions/domain/commands/availability';
import { useState } from 'react';
import { AppText } from '../../components/display/AppText';
import { Notice } from '../../components/display/Notice';
import { Column } from '../../components/layout/Stack';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { formatDayAndTime } from '../../helpers/formatTimes';
import { joinDetails } from '../../helpers/text';
import { useCallable } from '../../hooks/useAction';
import { useClock } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useConnection';
import { useMember } from '../../hooks/useSession';
import { AcknowledgedCommandNotices } from './AcknowledgedCommandNotices';

function LockNotice({ site }) {
  const { reason, userName, lockedAt } = site.maintenanceLock;
  const clock = useClock();
  const member = useMember();
  const isOffline = useIsOffline();
  const setMaintenanceLock = useCallable('setMaintenanceLock');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Notice
        icon="lock"
        color="minor"
        title="Locked for maintenance"
        message={reason}
        actionLabel={canLiftMaintenanceLock(member, site) ? 'Lift lock' : null}
        onAction={() => setIsConfirming(true)}
        isActionDisabled={isOffline}
      >
        <Column gap="sm">
          <AppText variant="caption">
            {joinDetails(userName, formatDayAndTime(lockedAt, clock))}
          </AppText>
          <AppText variant="caption">
            Commands are refused, except generator stop.{' '}
            <AppText variant="captionStrong">The site’s own auto-start is still live.</AppText>
          </AppText>
        </Column>
      </Notice>
      <AcknowledgedCommandNotices siteId={site.id} />
      {isConfirming ? (
        <ConfirmSheet
          title="Lift the maintenance lock?"
          subtitle={site.name}
          message={`${userName} set it: “${reason}”. Make sure everyone is clear of the equipment, because remote commands will work again at once.`}
          confirmLabel="Lift the lock"
          onConfirm={() => setMaintenanceLock({ siteId: site.id, reason: null })}
          successMessage="Maintenance lock lifted"
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}

/** Says who locked site and why, and lets its author or an Administrator lift the lock. */
export function MaintenanceLockBanner({ site }) {
  const lock = site.maintenanceLock;
  return lock ? <LockNotice key={lock.lockedAt} site={site} /> : null;
}
