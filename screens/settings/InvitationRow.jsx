import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { describeAccess, getAccessValues } from '../../helpers/accounts/access';
import { describeExpiry } from '../../helpers/accounts/invitations';
import { useCallable } from '../../hooks/useAction';
import { useClock } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useConnection';
import { useGroups } from '../../hooks/useFleet';

/** An open invitation. Its sheet revokes it or replaces its code. */
export function InvitationRow({ invitation }) {
  const navigation = useNavigation();
  const clock = useClock();
  const groups = useGroups();
  const isOffline = useIsOffline();
  const revokeInvitation = useCallable('revokeInvitation');
  const [isOpen, setIsOpen] = useState(false);
  const { id: invitationId, email, createdByName, expiresAt } = invitation;
  const details = `${describeAccess(invitation, groups)}\n${describeExpiry(invitation, clock)}`;
  const symbol =
    clock.nowMs < expiresAt
      ? { icon: 'email-outline' }
      : { icon: 'clock-alert-outline', color: 'offline' };

  function openReplacement() {
    setIsOpen(false);
    navigation.navigate('InviteUser', { email, ...getAccessValues(invitation, groups) });
  }

  return (
    <>
      <ListRow
        leading={<IconTile {...symbol} isRound />}
        title={email}
        subtitle={details}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ConfirmSheet
          title={email}
          subtitle={details}
          message={`Invited by ${createdByName}. The current code stops working if you make a new one or revoke the invitation.`}
          confirmLabel="Revoke invitation"
          isDestructive
          onConfirm={() => revokeInvitation({ invitationId })}
          successMessage="Invitation revoked"
          onClose={() => setIsOpen(false)}
        >
          <Button
            kind="secondary"
            label="Make a new code"
            isDisabled={isOffline}
            onPress={openReplacement}
          />
        </ConfirmSheet>
      ) : null}
    </>
  );
}
