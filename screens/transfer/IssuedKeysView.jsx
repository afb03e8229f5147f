import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/display/Notice';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/StateViews';
import { formatKeysCsv } from '../../helpers/csv/importExports';
import { formatCount } from '../../helpers/formatNumbers';
import { useIsOffline } from '../../hooks/useConnection';
import { useShareCsv } from '../../hooks/useShareCsv';

/** The keys of a finished or failed run. They exist only in memory, until the screen closes. */
export function IssuedKeysView({ run }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  // The share sheet does not say whether it was cancelled, so sharing again stays possible.
  const [wasOffered, setWasOffered] = useState(false);
  const share = useShareCsv(() => ({ name: 'gateway-keys', text: formatKeysCsv(run.results) }), {
    onShared: () => setWasOffered(true),
  });

  const footer = (
    <>
      {wasOffered ? <Button label="Done" onPress={navigation.goBack} /> : null}
      <Button
        kind={wasOffered ? 'secondary' : 'primary'}
        label={wasOffered ? 'Share again' : 'Share keys'}
        isBusy={share.isRunning}
        onPress={share.run}
      />
    </>
  );
  return (
    <Screen kind="close" title="Gateway keys" footer={footer}>
      {run.remainingItems.length > 0 ? (
        <Notice
          icon="sync-alert"
          color="critical"
          title={`${formatCount(run.remainingItems.length, 'key')} still to issue`}
          message={run.errorMessage}
          actionLabel="Try again"
          isActionDisabled={isOffline}
          onAction={run.resume}
        />
      ) : null}
      <EmptyState
        icon="key-variant"
        color="online"
        title={`${formatCount(run.results.length, 'key')} ready to share`}
        message="The file has a row for each site, with its code, name, gateway ID and key."
      />
      <Notice
        title="You get these keys only once."
        message="Anyone with a key can send readings as that site, so keep the file somewhere safe. Mastwatch deletes its own copy."
      />
    </Screen>
  );
}
