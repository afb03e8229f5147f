import { isCommandActive } from '@mastwatch/functions/domain/commands/status';
import { useEffect, useRef } from 'react';
import { useAnnouncement } from '../useAnnouncement';
import { useServices } from '../useServices';

/** Announces each headline to a screen reader, and vibrates when command ends while it is shown. */
export function useOutcomeFeedback(command, headline) {
  const { haptics } = useServices();
  const isActive = isCommandActive(command);
  const hasSucceeded = command.status === 'succeeded';
  const wasActiveRef = useRef(isActive);

  useAnnouncement(headline);

  useEffect(() => {
    const hasEnded = wasActiveRef.current && !isActive;
    wasActiveRef.current = isActive;
    if (!hasEnded) return;
    if (hasSucceeded) haptics.playSuccess();
    else haptics.playWarning();
  }, [isActive, hasSucceeded, haptics]);
}
