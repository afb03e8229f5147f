import { lockReasonSchema } from '@mastwatch/functions/domain/schemas/command';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { ErrorText } from '../../components/display/ErrorText';
import { Notice } from '../../components/display/Notice';
import { TextField } from '../../components/fields/TextField';
import { SubmitButton } from '../../components/layout/FormScreen';
import { Sheet } from '../../components/sheets/Sheet';
import { useCallable } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useIsOffline } from '../../hooks/useConnection';
import { useCanOperate, useMember } from '../../hooks/useSession';
import { AcknowledgedCommandNotices } from './AcknowledgedCommandNotices';

function LockSheet({ site, form, onClose }) {
  const member = useMember();
  const lock = site.maintenanceLock;

  // The sheet stays open while saving, so that a failure to lock cannot go unseen.
  function closeUnlessSaving() {
    if (!form.isSaving) onClose();
  }

  return (
    <Sheet title="Lock for maintenance" subtitle={site.name} onClose={closeUnlessSaving}>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="What is being worked on?"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <AppText variant="caption" color="textMuted">
        Queued commands are cancelled and new ones refused, except generator stop, until you or an
        Administrator lift the lock.
      </AppText>
      <AcknowledgedCommandNotices siteId={site.id} />
      <Notice
        title="The site’s own auto-start stays live."
        message="Isolate the equipment first."
      />
      {lock && lock.userId !== member.id ? (
        <ErrorText
          message={`${lock.userName} has just locked this site, so your lock wasn’t set.`}
        />
      ) : (
        <SubmitButton form={form} icon="lock" label="Lock site" />
      )}
    </Sheet>
  );
}

/** Sets the maintenance lock of an unlocked site. A typed reason outlasts closing the sheet. */
export function MaintenanceLockButton({ site }) {
  const canOperate = useCanOperate(site);
  const isOffline = useIsOffline();
  const setMaintenanceLock = useCallable('setMaintenanceLock');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useAppForm({
    schema: lockReasonSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => setMaintenanceLock({ siteId: site.id, reason }),
    successMessage: 'Site locked for maintenance',
    onSuccess: () => {
      setIsSheetOpen(false);
      form.reset();
    },
  });

  return (
    <>
      {canOperate && !site.maintenanceLock ? (
        <Button
          kind="secondary"
          icon="lock-outline"
          label="Lock for maintenance"
          isDisabled={isOffline}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : null}
      {isSheetOpen ? (
        <LockSheet site={site} form={form} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </>
  );
}
