import { ActivityIndicator } from 'react-native-paper';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { EmptyState } from '../../components/states/StateViews';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useIsOffline } from '../../hooks/useConnection';
import { useSession } from '../../hooks/useSession';
import { CenteredScreen } from './CenteredScreen';

/** Shown after sign-in until the server says which organisation the user belongs to. */
export function ConnectingScreen() {
  const { error, retry, signOut } = useSession();
  const isOffline = useIsOffline();

  if (!error && !isOffline) {
    return (
      <CenteredScreen>
        <ActivityIndicator size={36} />
        <AppText color="textMuted" align="center">
          Connecting…
        </AppText>
      </CenteredScreen>
    );
  }
  return (
    <CenteredScreen>
      <EmptyState
        icon={isOffline ? 'wifi-off' : 'sync-alert'}
        title="Can’t open your organisation"
        message={
          isOffline
            ? 'You’re offline. It will open as soon as you’re connected.'
            : getErrorMessage(error)
        }
        action={{ label: 'Try again', onPress: retry }}
      >
        <TextButton label="Sign out" onPress={signOut} />
      </EmptyState>
    </CenteredScreen>
  );
}
