import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { ErrorText } from '../../components/display/ErrorText';
import { IconTile } from '../../components/display/IconTile';
import { Sheet } from '../../components/sheets/Sheet';
import { LOCK_AFTER_MIN } from '../../helpers/accounts/appLock';
import { useAppLock } from '../../hooks/accounts/useAppLock';
import { useAction } from '../../hooks/useAction';

export function AppLockOfferSheet() {
  const { method, enableLock, declineOffer } = useAppLock();
  const action = useAction(enableLock);
  return (
    <Sheet
      title={`${method.label}?`}
      leading={<IconTile icon={method.icon} size={48} isRound />}
      onClose={declineOffer}
    >
      <AppText color="textMuted">
        Keep your sites safe if someone else picks up this phone. Mastwatch will ask when it opens
        and after {LOCK_AFTER_MIN} minutes away. It works without a signal.
      </AppText>
      <ErrorText message={action.errorMessage} />
      <Button label="Turn on" isBusy={action.isRunning} onPress={action.run} />
      <Button kind="secondary" label="Not now" onPress={declineOffer} />
    </Sheet>
  );
}
