import { lockReasonSchema } from '@mastwatch/functions/domain/schemas/command';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { ErrorText } from '../../components/display/ErrorText';
import { Notice } from '../../components/display/Notice';
import { TextField } from '../../components/fields/TextField';
import { SubmitButton } from '../../components/layout/FormScreen';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useCallable } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useIsOffline } from '../../hooks/useConnection';
import { useCanOperate, useMember } from '../../hooks/useSession';
import { AcknowledgedCommandNotices } from './AcknowledgedCommandNotices';

function LockSheet({ site, onClose }) {
  const member = useMember();
  const setMaintenanceLock = useCallable('setMaintenanceLock');
  const form = useAppForm({
    schema: lockReasonSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => setMaintenanceLock({ siteId: site.id, reason }),
    successMessage: 'Site locked for maintenance',
    onSuccess: onClose,
  });
  const lock = site.maintenanceLock;

  return (
    <FormSheet form={form} title="Lock for maintenance" subtitle={site.name} onClose={onClose}>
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
    </FormSheet>
  );
}

/** Sets the maintenance lock of site. The sheet stays open if a colleague locks it meanwhile. */
export function MaintenanceLockButton({ site }) {
  const canOperate = useCanOperate(site);
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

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
      {isSheetOpen ? <LockSheet site={site} onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}
